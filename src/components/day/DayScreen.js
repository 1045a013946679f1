import { useDay } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { Screen } from '../common/screens/Screen.js';
import { LeaveField } from '../leave/LeaveField.js';
import { DayPhotos } from '../photo/DayPhotos.js';
import { ExceptionRows } from '../schedule/ExceptionRows.js';
import { DayBanner } from './DayBanner.js';
import { DayPlans } from './DayPlans.js';

export function DayScreen({ date }) {
  const t = useT();
  const today = useToday();
  const day = useDay(date);
  return (
    <Screen title={formatDate(date, 'long', t)}>
      <DayBanner day={day} today={today} />
      <DayPlans day={day} />
      <ExceptionRows date={date} />
      <LeaveField date={date} />
      <DayPhotos date={date} />
    </Screen>
  );
}
