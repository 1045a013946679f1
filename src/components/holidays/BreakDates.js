import { useT } from '../../hooks/useT.js';
import { withFirstDay, withSeveralDays } from '../../services/holidays/companyHolidays.js';
import { daysApart } from '../../utils/dates.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { DateRow } from '../common/rows/DateRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

export function BreakDates({ form }) {
  const t = useT();
  const { draft, errors, change } = form;
  const { from, to } = draft;
  return (
    <Section
      error={errors.from ?? errors.to}
      hint={to && to >= from && t('dates.lasting', { count: daysApart(from, to) + 1 })}
    >
      <ChipGroup
        label={t('holidays.form.length')}
        options={[
          { value: false, label: t('holidays.form.oneDay') },
          { value: true, label: t('holidays.form.severalDays') },
        ]}
        value={to !== null}
        onChange={(hasSeveral) => change(withSeveralDays(draft, hasSeveral))}
      />
      <RowGroup>
        <DateRow
          title={t(to ? 'holidays.form.firstDay' : 'holidays.form.date')}
          value={from}
          onChange={(date) => change(withFirstDay(draft, date))}
        />
        {to && <DateRow title={t('holidays.form.lastDay')} min={from} {...form.control('to')} />}
      </RowGroup>
    </Section>
  );
}
