import { useState } from 'react';
import { isEveryWeeks, joinedByWeek, withWeekdays } from '../../calendar/schedule/everyWeeks.js';
import { patternOfType } from '../../calendar/schedule/patterns.js';

export const SIMPLE_TYPES = ['weekly', 'nthWeekday', 'dates'];

function retyped(type, known, around) {
  const pattern = patternOfType(type, { start: around, ...known });
  if (isEveryWeeks(pattern)) return withWeekdays(pattern, known.weekdays ?? [], around);
  return pattern.dates && known.unticked ? { ...pattern, unticked: known.unticked } : pattern;
}

// What PatternList and PeriodOptions share. A new pattern counts from the date `around`.
// ScheduleEditor describes `traits`.
export function usePeriodEditing(period, onChange, around, traits) {
  // Looking at another type and coming back must not lose what was chosen.
  const [remembered, setRemembered] = useState({});
  // Counts the changes that were made from below the patterns, which then come into view.
  const [changesFromBelow, setChangesFromBelow] = useState(0);
  const patterns = joinedByWeek(period.patterns);

  const replace = (index, pattern) =>
    onChange({ patterns: patterns.map((each, at) => (at === index ? pattern : each)) });

  function changeType(index, type) {
    if (type === patterns[index].type) return;
    const known = { ...remembered[index], ...patterns[index] };
    setRemembered({ ...remembered, [index]: known });
    replace(index, retyped(type, known, around));
  }

  return {
    patterns,
    around,
    traits,
    changesFromBelow,
    isSimple: patterns.length === 1 && SIMPLE_TYPES.includes(patterns[0].type),
    holidays: { value: period.onHolidays, onChange: (onHolidays) => onChange({ onHolidays }) },
    replace,
    changeType,
    changeTypeFromBelow(type) {
      setChangesFromBelow(changesFromBelow + 1);
      changeType(0, type);
    },
    add() {
      setChangesFromBelow(changesFromBelow + 1);
      const type = patterns.at(-1)?.nth ? 'nthWeekday' : 'weekly';
      onChange({ patterns: [...patterns, patternOfType(type)] });
    },
    remove(index) {
      setRemembered({});
      onChange({ patterns: patterns.filter((_, at) => at !== index) });
    },
  };
}
