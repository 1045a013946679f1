import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GARBAGE_TYPES } from '../../calendar/rules/garbageTypes.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { HOW_OFTEN, patternOfLine } from '../../services/rules/garbageWeek.js';
import { FOCUS_RING, GAP, TARGET } from '../../theme/tokens.js';
import { toggled } from '../../utils/collections.js';
import { FieldError } from '../common/controls/FieldError.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { IconTile } from '../common/display/IconTile.js';
import { ChoiceSheet } from '../common/overlays/ChoiceSheet.js';
import { NthGrid, WeekdayGrid } from '../schedule/WeekGrids.js';

function OftenButton({ name, line, onChange }) {
  const t = useT();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const options = HOW_OFTEN.map((often) => {
    const { start } = patternOfLine({ ...line, often }, today);
    const label = start
      ? t('garbageWeek.fortnightly', { date: formatDate(start, 'short', t) })
      : t(`garbageWeek.often.${often}`);
    return { value: often, label };
  });

  return (
    <>
      <Touchable onPress={() => setChoosing(true)} style={styles.often}>
        <AppText size="small" weight="semibold" colour="accent" style={styles.oftenLabel}>
          {options.find(({ value }) => value === line.often).label}
        </AppText>
        <Icon name="chevron-down" size={14} colour="accent" />
      </Touchable>
      {choosing && (
        <ChoiceSheet
          title={name}
          options={options}
          value={line.often}
          onPick={(often) => onChange({ ...line, often })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

// One type of garbage: its weekdays, and then how often it goes out on them.
export function GarbageWeekLine({ type, value: line, error, onChange }) {
  const t = useT();
  const { icon, colour } = GARBAGE_TYPES[type];
  const name = t(`items.garbage.${type}`);
  const isUsed = line.weekdays.length > 0;
  const toggling = (field) => ({
    fill: colour,
    chosen: line[field],
    onPress: (value) => onChange({ ...line, [field]: toggled(line[field], value) }),
  });

  return (
    <View role="group" aria-label={name} style={styles.line}>
      <View style={styles.heading}>
        <IconTile icon={icon} colour={colour} />
        <AppText weight="semibold" style={styles.name}>
          {name}
        </AppText>
        {isUsed && <OftenButton name={name} line={line} onChange={onChange} />}
      </View>
      <WeekdayGrid {...toggling('weekdays')} />
      {isUsed && line.often === 'chosen' && <NthGrid {...toggling('nth')} />}
      {error && <FieldError error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: GAP.hair, paddingBottom: 6 },
  heading: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: GAP.small,
    paddingHorizontal: GAP.hair,
  },
  name: { maxWidth: '80%' },
  often: {
    ...FOCUS_RING.inside,
    minHeight: TARGET,
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.hair,
    paddingHorizontal: GAP.hair,
  },
  oftenLabel: { flexShrink: 1, textAlign: 'right' },
});
