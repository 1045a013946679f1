import { describePattern } from '../../calendar/schedule/scheduleText.js';
import { useT } from '../../hooks/useT.js';
import { Section } from '../common/rows/Section.js';
import { Segmented } from '../common/controls/Segmented.js';
import { PatternDays } from './PatternDays.js';
import { PatternRows } from './PatternRows.js';

export const SIMPLE_TYPES = ['weekly', 'nthWeekday', 'dates'];

function hintFor(pattern, kind, t) {
  if (pattern.dates?.length > 0) return describePattern(pattern, t);
  if (pattern.dates && kind === 'duty') return t('schedule.hints.stamp');
  if (pattern.nth?.includes(5)) return t('schedule.hints.fifth');
  if (pattern.days?.some((day) => day > 28)) return t('schedule.hints.shortMonths');
  return pattern.on && t('schedule.hints.cycle');
}

export function PatternEditor({ label, kind, simple, around, error, ...editing }) {
  const t = useT();
  const { pattern, onChange, onChangeType } = editing;
  return (
    <Section label={label} hint={hintFor(pattern, kind, t)} error={error}>
      {simple ? (
        <Segmented
          label={t('schedule.pattern')}
          options={SIMPLE_TYPES.map((value) => ({ value, label: t(`schedule.types.${value}`) }))}
          value={pattern.type}
          onChange={onChangeType}
        />
      ) : (
        <PatternRows {...editing} />
      )}
      <PatternDays pattern={pattern} around={around} onChange={onChange} />
    </Section>
  );
}
