import { Fragment } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDay } from '../../hooks/useAgenda.js';
import { GAP } from '../../theme/tokens.js';
import { ScreenScroll } from '../common/screens/ScreenScroll.js';
import { LeaveField } from '../leave/LeaveField.js';
import { DayPhotos } from '../photo/DayPhotos.js';
import { ExceptionRows } from '../schedule/ExceptionRows.js';
import { DayBanner } from './DayBanner.js';
import { DayPlans } from './DayPlans.js';

// The banner outlives a turn, so that its arrow keeps the focus. The rest starts afresh.
export function DayPage({ date, onTurn }) {
  const day = useDay(date);
  const insets = useSafeAreaInsets();
  return (
    <ScreenScroll roomBelow={insets.bottom + GAP.section}>
      <DayBanner day={day} onTurn={onTurn} />
      <Fragment key={date}>
        <DayPlans day={day} />
        <ExceptionRows date={date} />
        <LeaveField date={date} />
        <DayPhotos date={date} />
      </Fragment>
    </ScreenScroll>
  );
}
