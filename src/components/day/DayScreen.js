import { useWindowDimensions } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { addDays, FIRST_DATE, LAST_DATE } from '../../utils/dates.js';
import { Screen } from '../common/screens/Screen.js';
import { SwipeTrack } from '../common/screens/SwipeTrack.js';
import { DayPage } from './DayPage.js';

// `onTurn(days)` must show the day that many further on.
export function DayScreen({ date, onTurn }) {
  const t = useT();
  const { width } = useWindowDimensions();
  const pageAt = (step) => <DayPage date={addDays(date, step)} onTurn={onTurn} />;
  return (
    <Screen title={formatDate(date, 'long', t)} scrolls={false}>
      <SwipeTrack
        width={width}
        hasPrevious={date > FIRST_DATE}
        hasNext={date < LAST_DATE}
        onTurn={onTurn}
        renderNeighbour={pageAt}
      >
        {pageAt(0)}
      </SwipeTrack>
    </Screen>
  );
}
