import { useState } from 'react';
import { useApp, useSetting, useToday } from '../../hooks/useApp.js';
import { useAnnounce, useAsk } from '../../hooks/useFeedback.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import {
  FULL_TIME,
  saveTracking,
  stopTracking,
  trackingDraft,
} from '../../services/leaveTracking.js';
import { range } from '../../utils/collections.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { FormScreen } from '../common/FormScreen.js';
import { Section } from '../common/Section.js';
import { Segmented } from '../common/Segmented.js';
import { DateField } from './DateField.js';
import { PayslipFields } from './PayslipFields.js';

const WORK_DAYS = range(1, FULL_TIME).map((value) => ({ value, label: String(value) }));

export function TrackingForm({ fromPayslip }) {
  const t = useT();
  const app = useApp();
  const ask = useAsk();
  const announce = useAnnounce();
  // As it was on opening, so that the form does not change shape on the way out.
  const [tracking] = useState(useSetting('leaveTracking'));
  const opened = { ...trackingDraft(tracking, useToday()), ...(fromPayslip && { fromPayslip }) };
  const form = useForm(opened, (draft) => saveTracking(app, draft));
  const { draft, change } = form;

  async function stop() {
    const confirmed = await ask({
      icon: 'hourglass-outline',
      title: t('leave.stop.title'),
      message: t('leave.stop.message'),
      actions: [{ label: t('leave.stop.confirm'), danger: true }],
    });
    if (!confirmed) return;
    announce(t('leave.stop.done'), stopTracking(app));
    form.finish();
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
          value={draft.workDays}
          onChange={(workDays) => change({ workDays })}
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
            value={draft.correctsPast}
            onChange={(correctsPast) => change({ correctsPast })}
          />
        </Section>
      )}
      <PayslipFields form={form} />
      {tracking && <Button kind="quietDanger" label={t('leave.stop.action')} onPress={stop} />}
    </FormScreen>
  );
}
