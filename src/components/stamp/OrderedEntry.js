import { useRouter } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KINDS } from '../../calendar/kinds/index.js';
import { useApp, useAppState } from '../../hooks/useApp.js';
import { useIsNarrow } from '../../hooks/useScreenWidth.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { enterLeave, enterShift, eraseEntry } from '../../services/roster/entry.js';
import { remarkOn } from '../../services/stamps.js';
import { GAP } from '../../theme/tokens.js';
import { addDays, LAST_DATE } from '../../utils/dates.js';
import { Chip } from '../common/controls/Chip.js';
import { IconButton } from '../common/controls/IconButton.js';
import { AppText } from '../common/display/AppText.js';
import { ShiftKeys } from '../roster/ShiftKeys.js';

// Enters a roster as its paper is read: each key deals with the selected day and moves on.
export function OrderedEntry({ shifts, position: { month, selected, select, showDate } }) {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const isNarrow = useIsNarrow();
  const [steps, setSteps] = useState([]);
  const last = steps.at(-1);
  const canUndo = useAppState(() => last !== undefined && (last.undo?.isPossible() ?? true));

  function moveOn(result = {}) {
    const next = selected === LAST_DATE ? selected : addDays(selected, 1);
    const remark = remarkOn(result, t);
    setSteps([...steps, { date: selected, undo: result.undo, remark }]);
    // The page turns only with the first entry of the next month, so a finished one can be checked.
    showDate(selected);
    select(next);
    app.device.hapticTick();
    AccessibilityInfo.announceForAccessibility(
      joinDetails([remark, formatDate(next, 'longWithWeekday', t)], t),
    );
  }

  function undo() {
    last.undo?.();
    setSteps(steps.slice(0, -1));
    showDate(last.date);
  }

  return (
    <View style={styles.entry}>
      <ShiftKeys
        rules={shifts}
        month={month}
        onPress={(id) => moveOn(enterShift(app, selected, id))}
      />
      <View style={styles.tools}>
        <Chip
          role="button"
          label={t('stamp.leave')}
          swatch={{ colour: KINDS.leave.look.colour }}
          onPress={() => moveOn(enterLeave(app, selected))}
          style={styles.tool}
        />
        <Chip
          role="button"
          label={t('stamp.erase')}
          onPress={() => moveOn(eraseEntry(app, selected, t))}
          style={styles.tool}
        />
        <Chip role="button" label={t('stamp.skip')} onPress={() => moveOn()} style={styles.tool} />
        <IconButton
          icon="arrow-undo"
          size={18}
          label={t('stamp.undo')}
          fill="page"
          disabled={!canUndo}
          onPress={undo}
        />
        {!isNarrow && (
          <IconButton
            icon="add"
            label={t('roster.add')}
            fill="page"
            onPress={() => router.navigate('/rule/shift')}
          />
        )}
      </View>
      {/* A toast would cover the keys. */}
      {Boolean(last?.remark) && (
        <AppText role="alert" size="caption" colour="orange">
          {last.remark}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: GAP.small },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tool: { flexGrow: 1, paddingHorizontal: GAP.small },
});
