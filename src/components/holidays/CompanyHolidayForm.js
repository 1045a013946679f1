import { useState } from 'react';
import { companyBreakOn } from '../../calendar/holidays/companyBreaks.js';
import { useApp } from '../../hooks/useApp.js';
import { useCompanyHolidayYear } from './useCompanyHolidayYear.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { deleteCompanyHolidays, saveCompanyHolidays } from '../../services/companyHolidays.js';
import { addDays, daysApart, toDate, yearOf } from '../../utils/dates.js';
import { DateRow } from '../common/rows/DateRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { Segmented } from '../common/controls/Segmented.js';
import { TextField } from '../common/controls/TextField.js';

function draftFor({ data, today }, holiday, shownYear) {
  if (!holiday) {
    const from = shownYear === yearOf(today) ? today : toDate(shownYear, 1, 1);
    return { from, to: null, name: '' };
  }
  const { from, to, name, dates } = companyBreakOn(data.companyHolidays.all(), holiday.date);
  return { from, to: to === from ? null : to, name, replacing: dates };
}

// With a `holiday`, it edits the whole break that the holiday is part of.
export function CompanyHolidayForm({ holiday }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const [shownYear, showYear] = useCompanyHolidayYear();
  const [opened] = useState(() => draftFor(app.store.getState(), holiday, shownYear));
  const form = useForm({
    draftOf: () => opened,
    save(draft) {
      const result = saveCompanyHolidays(app, draft);
      if (!result.errors) {
        showYear(yearOf(draft.from));
        announce(t('holidays.saved'), result);
      }
      return result;
    },
  });
  const { draft, errors, change } = form;
  const { from, to } = draft;

  // A first day that moves past the last takes it along.
  const changeFrom = (date) => change({ from: date, to: to && to < date ? addDays(date, 1) : to });
  const remove = () =>
    form.finishWith(() => deleteCompanyHolidays(app, opened.replacing), t('holidays.deleted'));

  return (
    <FormScreen
      title={t(holiday ? 'holidays.form.edit' : 'holidays.form.new')}
      form={form}
      onDelete={holiday && remove}
    >
      <Segmented
        label={t('holidays.form.length')}
        options={[
          { value: false, label: t('holidays.form.oneDay') },
          { value: true, label: t('holidays.form.severalDays') },
        ]}
        value={to !== null}
        onChange={(several) => change({ to: several ? (to ?? addDays(from, 1)) : null })}
      />
      <Section
        error={errors.from ?? errors.to}
        hint={to && to >= from && t('holidays.days', { count: daysApart(from, to) + 1 })}
      >
        <RowGroup>
          <DateRow
            title={t(to ? 'holidays.form.firstDay' : 'holidays.form.date')}
            value={from}
            onChange={changeFrom}
          />
          {to && (
            <DateRow
              title={t('holidays.form.lastDay')}
              value={to}
              onChange={(date) => change({ to: date })}
            />
          )}
        </RowGroup>
      </Section>
      <TextField
        label={t('holidays.form.name')}
        placeholder={t('holidays.form.nameExample')}
        hint={t('holidays.effect', { label: t('items.companyHoliday') })}
        {...form.text('name')}
      />
    </FormScreen>
  );
}
