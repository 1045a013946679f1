import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '../../hooks/useApp.js';
import { recoverPhoto } from '../../services/photos/photoRecovery.js';

// Takes the user back to the day that they were adding a photo to when Android closed the screens.
export function usePhotoRecovery() {
  const app = useApp();
  const router = useRouter();
  useEffect(() => {
    recoverPhoto(app)
      .then((recovered) => {
        if (!recovered.date) return;
        app.store.setState({ recoveredPhoto: recovered });
        router.navigate(`/day/${recovered.date}`);
      })
      .catch(app.report);
  }, [app, router]);
}
