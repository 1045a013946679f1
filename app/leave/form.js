import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { GrantForm } from '../../src/components/leave/GrantForm.js';
import { useLeaveGrants } from '../../src/components/leave/useLeaveGrants.js';

export default function GrantFormRoute() {
  const { id } = useLocalSearchParams();
  // As they were on opening, so that removing one does not flash "not found".
  const [grants] = useState(useLeaveGrants());
  const grant = grants?.find((each) => each.id === id);
  if (!grants || (id !== undefined && !grant)) return <NotFound />;
  return <GrantForm key={id} grant={grant} />;
}
