import { useState } from 'react';
import { useT } from '../../hooks/useT.js';
import { AppText } from '../common/display/AppText.js';
import { SummaryCard } from '../common/display/SummaryCard.js';
import { AllowanceSheet } from './AllowanceSheet.js';

export function YearSummary({ year, summary }) {
  const t = useT();
  const [editing, setEditing] = useState(false);
  const { total, taken, planned, allowance, remaining } = summary;
  const figures = [
    { label: t('leave.year.total'), value: total },
    {
      label: t('leave.year.allowance'),
      value: allowance ?? t('common.notSet'),
      onPress: () => setEditing(true),
    },
    remaining !== null && {
      label: t('leave.year.remaining'),
      value: remaining,
      negative: remaining < 0,
    },
  ];
  return (
    <>
      <SummaryCard figures={figures.filter(Boolean)}>
        {planned > 0 && (
          <AppText size="small" colour="onSummarySecondary">
            {t('leave.year.split', { taken, planned })}
          </AppText>
        )}
      </SummaryCard>
      {editing && <AllowanceSheet year={year} days={allowance} onClose={() => setEditing(false)} />}
    </>
  );
}
