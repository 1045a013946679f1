import { useState } from 'react';
import { useApp, useSetting, useToday } from '../../hooks/useApp.js';
import { useConfirm } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import {
  FULL_TIME,
  saveTracking,
  stopTracking,
  trackingDraft,
} from '../../services/leave/leaveTracking.js';
import { range } from '../../utils/collections.js';
import { AppText } from '../common/display/AppText.js';
import { Button } from '../common/controls/Button.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { Section } from '../common/rows/Section.js';
import { Segmented } from '../common/controls/Segmented.js';
import { DateField } from './DateField.js';
import { PayslipFields } from './PayslipFields.js';

const WORK_DAYS = range(1, FULL_TIME).map((value) => ({ value, label: String(value) }));

export function TrackingForm({ fromPayslip }) {
  const t = useT();
  const app = useApp();
  const confirm = useConfirm();
  // As it was on opening, so that the form does not change shape on the way out.
  const [tracking] = useState(useSetting('leaveTracking'));
  const today = useToday();
  const form = useForm({
    read: ({ settings }) => settings.leaveTracking,
    draftOf: (stored) => ({ ...trackingDraft(stored, today), ...(fromPayslip && { fromPayslip }) }),
    save: (draft) => saveTracking(app, draft),
  });
  const { draft } = form;

  async function stop() {
    const confirmed = await confirm({
      icon: 'hourglass-outline',
      title: t('leave.stop.title'),
      message: t('leave.stop.message'),
      action: t('leave.stop.confirm'),
    });
    if (confirmed) form.finishWith(() => stopTracking(app), t('leave.stop.done'));
  }

  return (
    <FormScreen title={t('leave.tracking.title')} form={form}>
      <AppText size="small" colour="secondary">
        {t('leave.tracking.introduction')}
      </AppText>
      <DateField form={form} name="hiredOn" title={t('leave.tracking.hiredOn')} />
      <Section label={t('leave.tracking.workDays')} hint={t('leave.tracking.workDaysHint')}>
        <Segmented
          label={t('leave.tracking.workDays')}
          options={WORK_DAYS}
          {...form.control('workDays')}
        />
      </Section>
      {tracking?.workWeeks.some(({ days }) => days !== draft.workDays) && (
        <Section
          label={t('leave.reach.title')}
          hint={draft.correctsPast ? t('leave.reach.allHint') : t('leave.reach.futureHint')}
        >
          <Segmented
            label={t('leave.reach.title')}
            options={[
              { value: false, label: t('leave.reach.future') },
              { value: true, label: t('leave.reach.all') },
            ]}
            {...form.control('correctsPast')}
          />
        </Section>
      )}
      <PayslipFields form={form} />
      {tracking && <Button variant="quietDanger" label={t('leave.stop.action')} onPress={stop} />}
    </FormScreen>
  );
}
