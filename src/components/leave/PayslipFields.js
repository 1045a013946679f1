import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { useTextScale } from '../../hooks/useTextScale.js';
import { GAP } from '../../theme/tokens.js';
import { TextField } from '../common/controls/TextField.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { DateField } from './DateField.js';

// Each is wide enough for its label, or else takes a line of its own.
const WIDTHS = { payslipDays: 170, payslipHours: 100 };

export function PayslipFields({ form }) {
  const t = useT();
  const scale = useTextScale();
  const { fromPayslip, byHour, payslipHours } = form.draft;
  const [hadHours] = useState(payslipHours !== '');
  const showsHours = byHour || hadHours || payslipHours !== '';

  const field = (name, label) => (
    <View style={[styles.field, { flexBasis: WIDTHS[name] * scale }]}>
      <TextField label={label} inputMode="decimal" {...form.text(name)} />
    </View>
  );

  return (
    <>
      <Section label={t('leave.setUp.left')}>
        <RowGroup>
          <SwitchRow
            look={{ icon: 'receipt-outline', colour: 'blue' }}
            title={t('leave.tracking.fromPayslip')}
            detail={t('leave.tracking.fromPayslipHint')}
            {...form.control('fromPayslip')}
          />
        </RowGroup>
      </Section>
      {fromPayslip && (
        <>
          <View style={styles.line}>
            {field('payslipDays', t('leave.tracking.payslipDays'))}
            {showsHours && field('payslipHours', t('leave.tracking.payslipHours'))}
          </View>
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  field: { flexGrow: 1, flexShrink: 1 },
});
