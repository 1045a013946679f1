import { fiscalYearOf, fiscalYearRange } from '../../calendar/leave/fiscalYear.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { asksWorkDaysReach, FULL_TIME } from '../../services/leave/leaveTracking.js';
import { optionsOf, range } from '../../utils/collections.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Section } from '../common/rows/Section.js';
import { DateField } from './DateField.js';
import { ReachField } from './ReachField.js';

// Most jobs in Japan begin then.
const APRIL = 4;
const WORK_DAYS = optionsOf(range(1, FULL_TIME));

// `tracking` is what was stored when the form opened.
export function JobFields({ form, tracking }) {
  const t = useT();
  const lastApril = fiscalYearRange(fiscalYearOf(useToday(), APRIL), APRIL).from;
  const { hiredOn } = form.draft;
  return (
    <>
      <DateField
        form={form}
        name="hiredOn"
        suggested={lastApril}
        label={t('leave.setUp.joined')}
        title={t('leave.tracking.hiredOn')}
        hint={tracking && hiredOn > tracking.hiredOn && t('leave.tracking.hiredOnHint')}
      />
      <Section label={t('leave.tracking.workDays')} hint={t('leave.tracking.workDaysHint')}>
        <Segmented
          label={t('leave.tracking.workDays')}
          options={WORK_DAYS}
          {...form.control('workDays')}
        />
      </Section>
      {asksWorkDaysReach(form.draft, tracking) && (
        <ReachField of="workDays" {...form.control('correctsPast')} />
      )}
    </>
  );
}
