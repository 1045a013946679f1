import { isPaid, OTHER_TYPES } from '../../calendar/leave/leave.js';
import { otherName } from '../../calendar/leave/leaveText.js';
import { useT } from '../../hooks/useT.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SwitchRow } from '../common/rows/SwitchRow.js';
import { HalfChips } from './HalfChips.js';
import { LeaveWarnings } from './LeaveWarnings.js';

// `onChange` gets `{ type, amount }`, or null when the chosen type is tapped again.
export function OtherDayOffField({ date, leave, onChange }) {
  const t = useT();
  const { other } = leave;
  const amount = other?.amount ?? (leave.amount === 0.5 ? 0.5 : 1);
  return (
    <Section label={t('leave.other.field')}>
      <ChipGroup
        label={t('leave.other.field')}
        options={OTHER_TYPES.map((type) => ({ value: type, label: otherName({ type }, t) }))}
        value={other?.type}
        onChange={(type) => onChange(type === other?.type ? null : { type, amount })}
      />
      {other && (
        <RowGroup>
          <SwitchRow
            title={t('leave.other.onlyHalf')}
            value={amount === 0.5}
            onChange={(isHalf) => onChange({ ...other, amount: isHalf ? 0.5 : 1 })}
          />
        </RowGroup>
      )}
      {amount === 0.5 && leave.amount === 0 && <HalfChips date={date} half={leave.half} />}
      {other && !isPaid(leave) && <LeaveWarnings leave={leave} />}
    </Section>
  );
}
