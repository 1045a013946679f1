import { useT } from '../../hooks/useT.js';
import { DateRow } from '../common/DateRow.js';
import { RowGroup } from '../common/RowGroup.js';
import { Section } from '../common/Section.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { TextField } from '../common/TextField.js';

export function PayslipFields({ form: { draft, errors, change } }) {
  const t = useT();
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
          <Section hint={t('leave.tracking.payslipDateHint')} error={errors.payslipDate}>
            <RowGroup>
              <DateRow
                title={t('leave.tracking.payslipDate')}
                value={draft.payslipDate}
                onChange={(payslipDate) => change({ payslipDate })}
              />
            </RowGroup>
          </Section>
        </>
      )}
    </>
  );
}
