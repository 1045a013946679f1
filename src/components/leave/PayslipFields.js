import { useT } from '../../hooks/useT.js';
import { RowGroup } from '../common/RowGroup.js';
import { Section } from '../common/Section.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { TextField } from '../common/TextField.js';
import { DateField } from './DateField.js';

export function PayslipFields({ form }) {
  const t = useT();
  const { draft, errors, change } = form;
  return (
    <>
      <Section hint={t('leave.tracking.fromPayslipHint')}>
        <RowGroup>
          <SwitchRow
            title={t('leave.tracking.fromPayslip')}
            value={draft.fromPayslip}
            onChange={(fromPayslip) => change({ fromPayslip })}
          />
        </RowGroup>
      </Section>
      {draft.fromPayslip && (
        <>
          <TextField
            label={t('leave.tracking.payslipDays')}
            error={errors.payslipDays}
            inputMode="decimal"
            initialText={draft.payslipDays}
            onChangeText={(payslipDays) => change({ payslipDays })}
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
