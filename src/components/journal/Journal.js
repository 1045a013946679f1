import { StyleSheet, useWindowDimensions } from 'react-native';
import { KINDS } from '../../calendar/kinds/index.js';
import { rulesOfKind } from '../../calendar/rules/rules.js';
import { useApp, useData, useSetting } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { changeSetting } from '../../services/settings.js';
import { COLUMN, GAP } from '../../theme/tokens.js';
import { addMonths, FIRST_DATE, LAST_DATE, monthOf } from '../../utils/dates.js';
import { Button } from '../common/controls/Button.js';
import { Chip } from '../common/controls/Chip.js';
import { Toolbar } from '../common/controls/Toolbar.js';
import { SwipeTrack } from '../common/screens/SwipeTrack.js';
import { JournalList } from './JournalList.js';

export function Journal({ month, onTurn }) {
  const t = useT();
  const app = useApp();
  const { width } = useWindowDimensions();
  const showsGarbage = useSetting('journalShowsGarbage');
  const hasGarbage = useData((data) => rulesOfKind(data, 'garbage').length > 0);
  const listOf = (shown) => (
    <JournalList key={`${shown} ${showsGarbage}`} month={shown} showsGarbage={showsGarbage} />
  );

  return (
    <>
      <Toolbar style={styles.tools}>
        {hasGarbage && (
          <Chip
            icon={KINDS.garbage.look.icon}
            label={t('journal.garbage')}
            selected={showsGarbage}
            onPress={() => changeSetting(app, 'journalShowsGarbage', !showsGarbage)}
            style={styles.filter}
          />
        )}
        <Button
          variant="outline"
          icon="calendar-outline"
          label={t('journal.calendar')}
          onPress={() => changeSetting(app, 'monthView', 'grid')}
          style={styles.calendar}
        />
      </Toolbar>
      <SwipeTrack
        width={width}
        hasPrevious={month > monthOf(FIRST_DATE)}
        hasNext={month < monthOf(LAST_DATE)}
        onTurn={onTurn}
        renderNeighbour={(step) => listOf(addMonths(month, step))}
      >
        {listOf(month)}
      </SwipeTrack>
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    ...COLUMN,
    gap: GAP.small,
    paddingHorizontal: GAP.large,
    paddingBottom: GAP.small,
  },
  filter: { flexShrink: 1 },
  calendar: { marginLeft: 'auto', paddingHorizontal: GAP.medium },
});
