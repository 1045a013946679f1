import { useState } from 'react';
import { useNotificationPermission } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { optionsOf } from '../../utils/collections.js';
import { Segmented } from '../common/controls/Segmented.js';
import { TimeSheet } from '../common/overlays/TimeSheet.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { useReminderSetting } from './useReminderSetting.js';

const DEFAULT_TIMES = { dayBefore: '20:00', sameDay: '07:00' };
const DAYS_OF_MODE = {
  off: [],
  dayBefore: ['dayBefore'],
  sameDay: ['sameDay'],
  both: ['dayBefore', 'sameDay'],
};

function modeOf({ dayBefore, sameDay }) {
  if (dayBefore) return sameDay ? 'both' : 'dayBefore';
  return sameDay ? 'sameDay' : 'off';
}

// Edits a `notify` value. `children` are further rows for the card that holds the times.
export function ReminderField({ label, value, onChange, children }) {
  const t = useT();
  const permission = useNotificationPermission();
  // A time that is switched off and on again comes back as it was.
  const [lastTimes, setLastTimes] = useState(DEFAULT_TIMES);
  const name = label ?? t('reminders.field.label');
  const mode = modeOf(value);
  const isSilent = mode !== 'off' && ['denied', 'unavailable'].includes(permission);

  function chooseMode(chosen) {
    if (chosen === mode) return;
    const times = {
      dayBefore: value.dayBefore ?? lastTimes.dayBefore,
      sameDay: value.sameDay ?? lastTimes.sameDay,
    };
    const timeOn = (day) => (DAYS_OF_MODE[chosen].includes(day) ? times[day] : null);
    setLastTimes(times);
    onChange({ dayBefore: timeOn('dayBefore'), sameDay: timeOn('sameDay') });
  }

  function timeRow(day) {
    const title = mode === 'both' ? t(`reminders.field.times.${day}`) : t('reminders.field.time');
    const pick = (time) => onChange({ ...value, [day]: time });
    return (
      <SheetRow
        key={day}
        title={title}
        value={value[day]}
        sheet={(close) => (
          <TimeSheet title={title} value={value[day]} onPick={pick} onClose={close} />
        )}
      />
    );
  }

  return (
    <Section>
      <Section label={name} hint={isSilent && t(`reminders.field.silent.${permission}`)}>
        <Segmented
          label={name}
          options={optionsOf(Object.keys(DAYS_OF_MODE), (each) =>
            t(`reminders.field.modes.${each}`),
          )}
          value={mode}
          onChange={chooseMode}
        />
      </Section>
      {(mode !== 'off' || children) && (
        <RowGroup>
          {DAYS_OF_MODE[mode].map(timeRow)}
          {children}
        </RowGroup>
      )}
    </Section>
  );
}

export function ReminderSetting({ name, label }) {
  return <ReminderField label={label} {...useReminderSetting(name)} />;
}
