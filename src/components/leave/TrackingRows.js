import { lengthText } from '../../calendar/leave/leaveText.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

export function TrackingRows({
  tracking: { hiredOn, workWeeks, payslip },
  onPress,
  onPressPayslip,
}) {
  const t = useT();
  return (
    <Section label={t('leave.tracking.basis')}>
      <RowGroup>
        <Row
          title={t('leave.tracking.hiredOn')}
          value={formatDate(hiredOn, 'shortWithYear', t)}
          onPress={onPress}
        />
        <Row
          title={t('leave.tracking.workDays')}
          value={t('dates.days', { count: workWeeks.at(-1).days })}
          onPress={onPress}
        />
        <Row
          title={t('leave.tracking.payslip')}
          detail={payslip && formatDate(payslip.date, 'shortWithYear', t)}
          value={payslip ? lengthText(payslip, t) : t('common.notSet')}
          onPress={onPressPayslip}
        />
      </RowGroup>
    </Section>
  );
}
