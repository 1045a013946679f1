import { mostHours } from '../../calendar/leave/hourlyLeave.js';
import { isPaid } from '../../calendar/leave/leave.js';
import { leftAfter } from '../../calendar/leave/leaveLeft.js';
import { leftAfterText, lengthFigure } from '../../calendar/leave/leaveText.js';
import { dayHoursOn, isOwed } from '../../calendar/leave/lengths.js';
import { useT } from '../../hooks/useT.js';
import { range } from '../../utils/collections.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { Segmented } from '../common/controls/Segmented.js';
import { AppText } from '../common/display/AppText.js';
import { Section } from '../common/rows/Section.js';
import { HalfChips } from './HalfChips.js';
import { LeaveWarnings } from './LeaveWarnings.js';
import { useLeaveData } from './useLeaveData.js';

const BY_HOUR = 'hours';

// Hours that were recorded stay on offer, whatever has been changed or switched off since.
function HourChips({ leave: { amount, hours }, dayHours, onChange }) {
  const t = useT();
  const label = t(amount === 0 ? 'leave.field.howManyHours' : 'leave.field.hoursBesides');
  const counts = new Set([...range(1, mostHours(amount, dayHours)), hours]);
  return (
    <Section label={amount > 0 && label}>
      <ChipGroup
        label={label}
        options={[...counts]
          .filter(Boolean)
          .map((value) => ({ value, label: lengthFigure({ days: 0, hours: value }, t) }))}
        value={hours}
        onChange={(count) => onChange(amount, count === hours && amount > 0 ? 0 : count)}
      />
    </Section>
  );
}

// `onChange` gets the days and the hours.
export function PaidLeaveField({ date, leave, onChange }) {
  const t = useT();
  const data = useLeaveData();
  const { isOn, workHours } = data.settings.hourlyLeave;
  const offersHours = isOn || leave.hours > 0;
  const chosen = leave.amount === 0 && leave.hours > 0 ? BY_HOUR : leave.amount;
  const left = leftAfter(data, date);

  function choose(value) {
    if (value === chosen) return;
    if (value === BY_HOUR) onChange(0, 1);
    else onChange(value, 0);
  }

  return (
    <Section label={t('items.leave')}>
      <Segmented
        label={t('items.leave')}
        options={[
          { value: 0, label: t('leave.field.none') },
          ...(offersHours ? [{ value: BY_HOUR, label: t('leave.field.hours') }] : []),
          { value: 0.5, label: t('items.leaveLength.half') },
          { value: 1, label: t('items.leaveLength.full') },
        ]}
        value={chosen}
        onChange={choose}
      />
      {chosen === 0.5 && <HalfChips date={date} half={leave.half} />}
      {offersHours && [BY_HOUR, 0.5].includes(chosen) && (
        <HourChips leave={leave} dayHours={dayHoursOn(workHours, date)} onChange={onChange} />
      )}
      {left && (
        <AppText size="caption" colour={isOwed(left) ? 'red' : 'secondary'}>
          {leftAfterText(left, t)}
        </AppText>
      )}
      {isPaid(leave) && <LeaveWarnings leave={leave} />}
    </Section>
  );
}
