import { StyleSheet, View } from 'react-native';
import { firstWeekChoices } from '../../calendar/schedule/everyWeeks.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP } from '../../theme/tokens.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Section } from '../common/rows/Section.js';

// With more weeks than this between, the date is easier to find on a calendar.
const MOST_CHOICES = 4;

// Whether a fortnightly pattern falls in this week or the next.
export function FirstWeekField({ pattern, around, onChange }) {
  const t = useT();
  const { weeks, weekdays } = pattern;
  if (weekdays.length === 0 || weeks === 1 || weeks > MOST_CHOICES) return null;

  const choices = firstWeekChoices(pattern, around);
  const value = choices.find(({ isOn }) => isOn)?.date;
  return (
    <View style={styles.field}>
      <Section label={t('schedule.firstWeek')}>
        <ChipGroup
          label={t('schedule.firstWeek')}
          options={choices.map(({ date }) => ({
            value: date,
            label: formatDate(date, 'shortWithWeekday', t),
          }))}
          value={value}
          onChange={(start) => start !== value && onChange({ ...pattern, start })}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ field: { marginTop: GAP.small } });
