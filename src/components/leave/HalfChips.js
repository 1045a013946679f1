import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { setLeaveHalf } from '../../services/leave/leave.js';
import { optionsOf } from '../../utils/collections.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';

const HALVES = ['morning', 'afternoon'];

export function HalfChips({ date, half }) {
  const t = useT();
  const app = useApp();
  return (
    <ChipGroup
      label={t('leave.field.whichHalf')}
      options={optionsOf(HALVES, (value) => t(`leave.field.halves.${value}`))}
      value={half}
      onChange={(value) => setLeaveHalf(app, date, value === half ? null : value)}
    />
  );
}
