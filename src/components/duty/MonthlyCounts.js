import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysOnDuty } from '../../calendar/rules/dutyCounts.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatDate } from '../../i18n/formatDate.js';
import { GAP, RADIUS } from '../../theme/tokens.js';
import { range, sumOf } from '../../utils/collections.js';
import { toMonth, yearOf } from '../../utils/dates.js';
import { YearStepper } from '../common/controls/YearStepper.js';
import { AppText } from '../common/display/AppText.js';
import { Card } from '../common/display/Card.js';
import { Section } from '../common/rows/Section.js';

// How many days a stored duty has in each month of a year.
export function MonthlyCounts({ rule }) {
  const t = useT();
  const theme = useTheme();
  const data = useCalendarData();
  const [year, setYear] = useState(yearOf(useToday()));
  const months = useMemo(
    () =>
      range(1, 12)
        .map((number) => toMonth(year, number))
        .map((month) => ({ month, count: daysOnDuty(rule, data, month) })),
    [data, rule, year],
  );
  const label = rule.rota?.ownName ? t('duty.counts.own') : t('duty.counts.label');

  return (
    <Section label={label}>
      <Card style={styles.card}>
        <YearStepper
          year={year}
          detail={t('dates.days', { count: sumOf(months, 'count') })}
          onChange={setYear}
        />
        <View role="list" aria-label={label} style={styles.months}>
          {months.map(({ month, count }) => (
            <View
              key={month}
              accessible
              role="listitem"
              style={[styles.month, count > 0 ? theme.tint[rule.colour] : theme.fill.page]}
            >
              <AppText size="caption" colour={count > 0 ? 'ink' : 'secondary'}>
                {formatDate(month, 'monthShort', t)}
              </AppText>
              <AppText weight="bold" colour={count > 0 ? rule.colour : 'secondary'}>
                {count}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.medium, paddingTop: GAP.small, gap: GAP.large },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.hair },
  month: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
  },
});
