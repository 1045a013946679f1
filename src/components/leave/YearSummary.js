import { lengthFigure } from '../../calendar/leave/leaveText.js';
import { isNothing, isOwed } from '../../calendar/leave/lengths.js';
import { useT } from '../../hooks/useT.js';
import { AppText } from '../common/display/AppText.js';
import { SummaryCard } from '../common/display/SummaryCard.js';

export function YearSummary({ summary, onEditAllowance }) {
  const t = useT();
  const { allowance, remaining } = summary;
  const [total, taken, planned] = [summary.total, summary.taken, summary.planned].map((length) =>
    lengthFigure(length, t),
  );
  const besideTotal =
    allowance === null
      ? [
          { label: t('leave.states.taken'), value: taken },
          { label: t('leave.states.planned'), value: planned },
        ]
      : [
          {
            label: t('leave.year.allowance'),
            value: lengthFigure({ days: allowance, hours: 0 }, t),
            onPress: onEditAllowance,
          },
          {
            label: t('leave.year.remaining'),
            value: lengthFigure(remaining, t),
            negative: isOwed(remaining),
          },
        ];
  return (
    <SummaryCard figures={[{ label: t('leave.year.total'), value: total }, ...besideTotal]}>
      {allowance !== null && !isNothing(summary.planned) && (
        <AppText size="small" colour="onSummarySecondary">
          {t('leave.year.split', { taken, planned })}
        </AppText>
      )}
    </SummaryCard>
  );
}
