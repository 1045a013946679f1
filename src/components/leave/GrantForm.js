import { trackingIn } from '../../calendar/leave/leave.js';
import { grantOrigin, grantState, lapseDateOf } from '../../calendar/leave/leaveGrants.js';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import {
  grantDraft,
  grantWithId,
  removeGrant,
  resetGrant,
  saveGrant,
} from '../../services/leave/leaveGrants.js';
import { TextField } from '../common/controls/TextField.js';
import { Notice } from '../common/display/Notice.js';
import { FormScreen } from '../common/screens/FormScreen.js';
import { DateField } from './DateField.js';

export function GrantForm({ grant }) {
  const t = useT();
  const app = useApp();
  const today = useToday();
  const payslip = useData(({ settings }) => trackingIn(settings)?.payslip);
  const form = useForm({
    read: (data) => grantWithId(data, grant?.id, today),
    draftOf: (latest) => grantDraft(latest, today),
    save: (draft) => saveGrant(app, draft),
  });
  const { draft } = form;
  const origin = grant && grantOrigin(grant);
  const written = (date) => formatDate(date, 'shortWithYear', t);

  const remove = () => form.finishWith(() => removeGrant(app, grant), t('leave.grant.removed'));
  const reset = () => form.finishWith(() => resetGrant(app, grant.id), t('leave.grant.wasReset'));

  return (
    <FormScreen
      title={grant ? t('leave.grant.editTitle') : t('leave.grant.newTitle')}
      form={form}
      onDelete={grant && origin !== 'removed' ? remove : undefined}
    >
      <TextField label={t('leave.grant.days')} inputMode="decimal" {...form.text('days')} />
      <DateField
        form={form}
        name="date"
        title={t('leave.grant.date')}
        hint={t('leave.grant.lapses', { date: written(lapseDateOf(draft)) })}
      />
      {grant?.proposed && (
        <Notice
          message={t('leave.grant.proposed', {
            count: grant.proposed.days,
            date: written(grant.proposed.date),
          })}
          action={origin !== 'statutory' && { label: t('leave.grant.reset'), onPress: reset }}
        />
      )}
      {grantState(draft, payslip, today) === 'inPayslip' && (
        <Notice message={t('leave.grant.inPayslip')} />
      )}
    </FormScreen>
  );
}
