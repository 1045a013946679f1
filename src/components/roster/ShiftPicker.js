import { StyleSheet, View } from 'react-native';
import { shiftsOf } from '../../calendar/roster/shiftDays.js';
import { ruleLabel } from '../../calendar/rules/rules.js';
import { useApp, useData } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { enterShift } from '../../services/roster/entry.js';
import { GAP } from '../../theme/tokens.js';
import { ShiftKeys } from './ShiftKeys.js';

export function ShiftPicker({ item, onDone }) {
  const t = useT();
  const app = useApp();
  const rules = useData((data) => data.rules);
  const changeTo = (id) =>
    onDone(
      t('roster.shift.changed', { name: ruleLabel(rules.get(id), t) }),
      enterShift(app, item.date, id),
    );
  return (
    <View role="radiogroup" aria-label={t('roster.shift.change')} style={styles.picker}>
      <ShiftKeys rules={shiftsOf({ rules })} chosenId={item.record.id} onPress={changeTo} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { paddingBottom: GAP.medium } });
