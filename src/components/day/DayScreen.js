import { Fragment } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDay } from '../../hooks/useAgenda.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { FIRST_DATE, LAST_DATE } from '../../utils/dates.js';
import { Screen } from '../common/screens/Screen.js';
import { ScreenScroll } from '../common/screens/ScreenScroll.js';
import { SwipeTrack } from '../common/screens/SwipeTrack.js';
import { LeaveField } from '../leave/LeaveField.js';
import { DayPhotos } from '../photo/DayPhotos.js';
import { ExceptionRows } from '../schedule/ExceptionRows.js';
import { DayBanner } from './DayBanner.js';
import { DayPlans } from './DayPlans.js';

// `onTurn(days)` must show the day that many further on.
export function DayScreen({ date, onTurn }) {
  const t = useT();
  const day = useDay(date);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <Screen title={formatDate(date, 'long', t)} scrolls={false}>
      <SwipeTrack
        width={width}
        hasPrevious={date > FIRST_DATE}
        hasNext={date < LAST_DATE}
        onTurn={onTurn}
      >
        <ScreenScroll roomBelow={insets.bottom + GAP.section}>
          <DayBanner day={day} onTurn={onTurn} />
          <Fragment key={date}>
            <DayPlans day={day} />
            <ExceptionRows date={date} />
            <LeaveField date={date} />
            <DayPhotos date={date} />
          </Fragment>
        </ScreenScroll>
      </SwipeTrack>
    </Screen>
  );
}
