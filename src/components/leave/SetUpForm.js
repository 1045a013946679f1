import { useState } from 'react';
import { leaveCaption } from '../../calendar/leave/leaveLeft.js';
import { useApp, useToday } from '../../hooks/useApp.js';
import { useAnnounce } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { joinDetails } from '../../i18n/sentences.js';
import { saveSetUp, setUpDraft } from '../../services/leave/leaveSetUp.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { EmployerRules } from './EmployerRules.js';
import { HourlyFields } from './HourlyFields.js';
import { JobFields } from './JobFields.js';
import { PayslipFields } from './PayslipFields.js';

export function SetUpForm({ fromPayslip }) {
  const t = useT();
  const app = useApp();
  const announce = useAnnounce();
  const today = useToday();
  // As it was on opening, so that the form does not change shape on the way out.
  const [opened] = useState(app.store.data);
  const tracking = opened.settings.leaveTracking;
  const form = useForm({
    read: ({ settings }) => settings,
    draftOf: (settings) => ({
      ...setUpDraft(settings, today),
      ...(fromPayslip && { tracksGrants: true, fromPayslip }),
    }),
    save(draft) {
      const result = saveSetUp(app, draft);
      if (!result.undo) return result;
      // From the welcome, no summary lies beneath to show what came of it.
      const left = draft.tracksGrants && leaveCaption(app.store.data(), today, t);
      announce(joinDetails([t('leave.setUp.saved'), left], t), result);
      return result;
    },
  });
  const { tracksGrants, byHour } = form.draft;
  // Someone who came to enter it finds it first.
  const payslipFields = tracksGrants && <PayslipFields form={form} />;

  return (
    <FormScreen title={t('leave.setUp.title')} form={form}>
      <Section hint={tracking && !tracksGrants && t('leave.tracking.kept')}>
        <RowGroup>
          <SwitchRow
            look={{ icon: 'hourglass-outline' }}
            title={t('leave.tracking.title')}
            detail={t('leave.tracking.invitation')}
            {...form.control('tracksGrants')}
          />
        </RowGroup>
      </Section>
      {fromPayslip && payslipFields}
      {tracksGrants && <JobFields form={form} tracking={tracking} />}
      <Section label={t('leave.setUp.allowed')}>
        <RowGroup>
          <SwitchRow
            look={{ icon: 'swap-horizontal', colour: 'teal' }}
            title={t('leave.other.title')}
            detail={t('leave.setUp.otherExample')}
            {...form.control('offersOtherDaysOff')}
          />
          <SwitchRow
            look={{ icon: 'time-outline', colour: 'green' }}
            title={t('leave.hourly.title')}
            detail={t('leave.setUp.byHourExample')}
            {...form.control('byHour')}
          />
        </RowGroup>
      </Section>
      {byHour && <HourlyFields form={form} opened={opened} />}
      {!fromPayslip && payslipFields}
      {tracksGrants && <EmployerRules form={form} />}
    </FormScreen>
  );
}
