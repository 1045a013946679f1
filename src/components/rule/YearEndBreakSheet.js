import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMonthDay } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { datesBetween } from '../../utils/dates.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { Wheel } from '../common/controls/Wheel.js';
import { WheelSheet } from '../common/overlays/WheelSheet.js';

const SUGGESTED = { from: '12-31', to: '01-03' };

const monthDays = (from, to) => datesBetween(from, to).map((date) => date.slice(5));

// The wheels meet at New Year's Day, so no choice can close the rest of the year by mistake.
const CHOICES = {
  from: monthDays('2000-12-15', '2001-01-01'),
  to: monthDays('2001-01-01', '2001-01-20'),
};

// `onPick` gets `{ from, to }` as MM-DD, or null when the break is cleared.
export function YearEndBreakSheet({ value, onPick, onClose }) {
  const t = useT();
  const opened = value ?? SUGGESTED;
  const [chosen, setChosen] = useState(opened);

  const wheel = (end) => (
    <Wheel
      label={t(`rule.yearEnd.ends.${end}`)}
      options={[...new Set([...CHOICES[end], opened[end]])].map((day) => ({
        value: day,
        label: describeMonthDay(day, t),
      }))}
      value={chosen[end]}
      onChange={(day) => setChosen((current) => ({ ...current, [end]: day }))}
    />
  );

  return (
    <WheelSheet
      title={t('rule.yearEnd.title')}
      onDone={() => onPick(chosen)}
      onClear={value ? () => onPick(null) : undefined}
      onClose={onClose}
    >
      <View style={styles.content}>
        <AppText size="small" colour="secondary">
          {t('rule.yearEnd.explanation')}
        </AppText>
        <View style={styles.wheels}>
          {wheel('from')}
          <Icon name="arrow-forward" colour="secondary" />
          {wheel('to')}
        </View>
      </View>
    </WheelSheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: GAP.medium },
  wheels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.medium },
});
