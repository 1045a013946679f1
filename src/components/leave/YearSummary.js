import { lengthFigure } from '../../calendar/leave/leaveText.js';
import { isNothing, isOwed } from '../../calendar/leave/lengths.js';
import { useT } from '../../hooks/useT.js';
import { AppText } from '../common/display/AppText.js';
import { SummaryCard } from '../common/display/SummaryCard.js';
import { SmallUnits } from './SmallUnits.js';

export function YearSummary({ summary, onEditAllowance }) {
  const t = useT();
  const { total, taken, planned, allowance, remaining } = summary;

  function figure(label, length) {
    const negative = isOwed(length);
    const value = <SmallUnits text={lengthFigure(length, t)} negative={negative} />;
    return { label, value, negative };
  }

  const besideTotal =
    allowance === null
      ? [figure(t('leave.states.taken'), taken), figure(t('leave.states.planned'), planned)]
      : [
          {
            ...figure(t('leave.year.allowance'), { days: allowance, hours: 0 }),
            onPress: onEditAllowance,
          },
          figure(t('leave.year.remaining'), remaining),
        ];
  return (
    <SummaryCard figures={[figure(t('leave.year.total'), total), ...besideTotal]}>
      {allowance !== null && !isNothing(planned) && (
        <AppText size="small" colour="onSummarySecondary">
          {t('leave.year.split', {
            taken: lengthFigure(taken, t),
            planned: lengthFigure(planned, t),
          })}
        </AppText>
      )}
    </SummaryCard>
  );
}
