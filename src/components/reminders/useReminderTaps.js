import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { followReminderTaps } from '../../services/reminders/reminders.js';

export function useReminderTaps() {
  const app = useApp();
  const router = useRouter();
  useEffect(
    () => followReminderTaps(app, (date) => router.navigate(`/day/${date}`)),
    [app, router],
  );
}
