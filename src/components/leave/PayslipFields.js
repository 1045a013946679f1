import { useT } from '../../hooks/useT.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { TextField } from '../common/controls/TextField.js';
import { DateField } from './DateField.js';

export function PayslipFields({ form }) {
  const t = useT();
  const { draft } = form;
  return (
    <>
      <Section hint={t('leave.tracking.fromPayslipHint')}>
        <RowGroup>
          <SwitchRow title={t('leave.tracking.fromPayslip')} {...form.control('fromPayslip')} />
        </RowGroup>
      </Section>
      {draft.fromPayslip && (
        <>
          <TextField
            label={t('leave.tracking.payslipDays')}
            inputMode="decimal"
            {...form.text('payslipDays')}
          />
          <DateField
            form={form}
            name="payslipDate"
            title={t('leave.tracking.payslipDate')}
            hint={t('leave.tracking.payslipDateHint')}
          />
        </>
      )}
    </>
  );
}
