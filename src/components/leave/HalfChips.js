import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { setLeaveHalf } from '../../services/leave/leave.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';

const HALVES = ['morning', 'afternoon'];

export function HalfChips({ date, half }) {
  const t = useT();
  const app = useApp();
  return (
    <ChipGroup
      label={t('leave.field.whichHalf')}
      options={HALVES.map((value) => ({ value, label: t(`leave.field.halves.${value}`) }))}
      value={half}
      onChange={(value) => setLeaveHalf(app, date, value === half ? null : value)}
    />
  );
}
