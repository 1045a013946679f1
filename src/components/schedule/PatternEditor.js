import { isEveryWeeks } from '../../calendar/schedule/everyWeeks.js';
import { tickedIn, withTickToggled } from '../../calendar/schedule/scheduleDraft.js';
import { useT } from '../../hooks/useT.js';
import { optionsOf } from '../../utils/collections.js';
import { MiniCalendar } from '../common/controls/MiniCalendar.js';
import { Segmented } from '../common/controls/Segmented.js';
import { Section } from '../common/rows/Section.js';
import { FirstWeekField } from './FirstWeekField.js';
import { PatternDays } from './PatternDays.js';
import { PatternRows } from './PatternRows.js';
import { SIMPLE_TYPES } from './usePeriodEditing.js';

function hintFor(pattern, chosen, traits, t) {
  if (chosen?.length > 0) return t('schedule.text.dates', { count: chosen.length });
  if (chosen && traits.isStamped) return t('schedule.hints.stamp');
  if (pattern.nth?.includes(5)) return t('schedule.hints.fifth');
  if (pattern.days?.some((day) => day > 28)) return t('schedule.hints.shortMonths');
  return pattern.on && t('schedule.hints.cycle');
}

// `ticked` are the dates that a list opens with. With `startIsSet`, the form has its own field for
// the date that a pattern begins on.
export function PatternEditor({
  label,
  traits,
  simple,
  around,
  ticked,
  startIsSet,
  error,
  ...editing
}) {
  const t = useT();
  const { pattern, onChange, onChangeType } = editing;
  const chosen = pattern.dates && tickedIn(pattern, ticked);
  return (
    <Section label={label} hint={hintFor(pattern, chosen, traits, t)} error={error}>
      {simple ? (
        <Segmented
          label={t('schedule.pattern')}
          options={optionsOf(SIMPLE_TYPES, (value) => t(`schedule.types.${value}`))}
          value={pattern.type}
          onChange={onChangeType}
        />
      ) : (
        <PatternRows showsStart={!traits.hasOwnDate} {...editing} />
      )}
      {chosen ? (
        <MiniCalendar
          around={around}
          chosen={chosen}
          onPress={(date) => onChange(withTickToggled(pattern, ticked, date))}
        />
      ) : (
        <PatternDays pattern={pattern} around={around} onChange={onChange} />
      )}
      {isEveryWeeks(pattern) && !startIsSet && (
        <FirstWeekField pattern={pattern} around={around} onChange={onChange} />
      )}
    </Section>
  );
}
