import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { GrantForm } from '../../src/components/leave/GrantForm.js';
import { useApp, useToday } from '../../src/hooks/useApp.js';
import { grantsIn } from '../../src/services/leave/leaveGrants.js';

export default function GrantFormRoute() {
  const { id } = useLocalSearchParams();
  const { store } = useApp();
  const today = useToday();
  // As they were on opening, so that removing one does not flash "not found".
  const [grants] = useState(() => grantsIn(store.data(), today));
  const grant = grants?.find((each) => each.id === id);
  if (!grants || (id !== undefined && !grant)) return <NotFound />;
  return <GrantForm key={id} grant={grant} />;
}
