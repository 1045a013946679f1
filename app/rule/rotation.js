import { shiftsOf } from '../../src/calendar/roster/shiftDays.js';
import { NotFound } from '../../src/components/common/screens/NotFound.js';
import { RotationForm } from '../../src/components/roster/RotationForm.js';
import { useData } from '../../src/hooks/useApp.js';

export default function RotationRoute() {
  const hasRoster = useData((data) => shiftsOf(data).length > 0);
  return hasRoster ? <RotationForm /> : <NotFound />;
}
