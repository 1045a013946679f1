import { companyBreakAt } from '../../calendar/holidays/companyBreaks.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import {
  companyBreakDraft,
  companyBreakErrors,
  deleteCompanyBreak,
  saveCompanyBreak,
} from '../../services/holidays/companyHolidays.js';
import { toDate, yearOf } from '../../utils/dates.js';
import { isSame } from '../../utils/merging.js';
import { Segmented } from '../common/controls/Segmented.js';
import { TextField } from '../common/controls/TextField.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { BreakDates } from './BreakDates.js';
import { useCompanyHolidayYear } from './useCompanyHolidayYear.js';
import { useYearlyReach } from './useYearlyReach.js';

// Adds company holidays or working days, or edits the whole of a `companyBreak`.
export function CompanyHolidayForm({ companyBreak }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const announce = useAnnounce();
  const askReach = useYearlyReach();
  const [shownYear, showYear] = useCompanyHolidayYear();
  const suggested = shownYear === yearOf(today) ? today : toDate(shownYear, 1, 1);
  const read = (data) =>
    companyBreak && (companyBreakAt(data, companyBreak.days[0]) ?? companyBreak);
  const form = useForm({
    read,
    draftOf: (stored) => companyBreakDraft(stored ?? { from: suggested }),
    save,
  });
  const { isWorking } = form.draft;
  const words = (name, values) =>
    t(`holidays.${isWorking ? 'working' : 'holiday'}.${name}`, values);

  async function save(draft, opened) {
    const errors = companyBreakErrors(draft);
    if (errors) return { errors };
    const changesRepeat = opened.isYearly && draft.isYearly && !isSame(draft, opened);
    const reach = changesRepeat ? await askReach('change') : 'onward';
    if (!reach) return { cancelled: true };

    const result = saveCompanyBreak(app, draft, { replacing: read(app.store.data()), reach });
    if (yearOf(draft.to ?? draft.from) !== shownYear) showYear(yearOf(draft.from));
    announce(words('saved'), result);
    return result;
  }

  async function remove() {
    const reach = companyBreak.isYearly ? await askReach('delete') : 'onward';
    if (!reach) return;
    form.finishWith(() => deleteCompanyBreak(app, companyBreak, reach), words('deleted'));
  }

  const label = t(isWorking ? 'holidays.working.mark' : 'holidays.selfSet');
  return (
    <FormScreen
      title={words(companyBreak ? 'edit' : 'new')}
      form={form}
      onDelete={companyBreak && remove}
    >
      <Section hint={words('effect', { label })}>
        {!companyBreak && (
          <Segmented
            label={t('holidays.form.kind')}
            options={[
              { value: false, label: t('holidays.holiday.name') },
              { value: true, label: t('holidays.working.name') },
            ]}
            {...form.control('isWorking')}
          />
        )}
      </Section>
      <BreakDates form={form} />
      {!isWorking && (
        <>
          <TextField
            label={t('holidays.form.name')}
            placeholder={t('holidays.form.nameExample')}
            {...form.text('name')}
          />
          <RowGroup>
            <SwitchRow
              look={{ icon: 'repeat' }}
              title={t('holidays.form.repeats')}
              {...form.control('isYearly')}
            />
          </RowGroup>
        </>
      )}
    </FormScreen>
  );
}
