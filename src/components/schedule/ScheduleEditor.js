import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { patternOfType } from '../../calendar/schedule/patterns.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { AddRow } from '../common/rows/AddRow.js';
import { Rows } from '../common/rows/RowGroup.js';
import { RevealContext } from '../common/screens/ScreenScroll.js';
import { MonthsRow } from './MonthsRow.js';
import { MoreOptions } from './MoreOptions.js';
import { NextDates } from './NextDates.js';
import { PatternEditor, SIMPLE_TYPES } from './PatternEditor.js';
import { PatternTypeRow } from './PatternTypeRow.js';

// `value` has one period (see editableSchedule), `error` comes from scheduleProblem, and `kind` is
// 'garbage', 'duty' or 'event'. `card(rows)` lets a form put "More options" in a card of its own.
export function ScheduleEditor({ value, onChange, kind, error, card }) {
  const t = useT();
  const today = useToday();
  const reveal = use(RevealContext);
  const lastPattern = useRef(null);
  const changedFromBelow = useRef(false);
  // Looking at another type and coming back must not lose what was chosen.
  const [remembered, setRemembered] = useState({});

  const [period] = value.periods;
  const { patterns } = period;
  const several = patterns.length > 1;
  const simple = patterns.length === 1 && SIMPLE_TYPES.includes(patterns[0].type);
  const around = (kind === 'event' && value.first) || today;

  useEffect(() => {
    if (changedFromBelow.current) reveal?.(lastPattern.current);
    changedFromBelow.current = false;
  });

  const setPatterns = (next) => onChange({ ...value, periods: [{ ...period, patterns: next }] });
  const replace = (index, pattern) =>
    setPatterns(patterns.map((each, at) => (at === index ? pattern : each)));

  function changeType(index, type) {
    const known = { start: around, ...remembered[index], ...patterns[index] };
    setRemembered({ ...remembered, [index]: known });
    replace(index, patternOfType(type, known));
  }

  function changeTypeFromBelow(type) {
    changedFromBelow.current = true;
    changeType(0, type);
  }

  function add() {
    changedFromBelow.current = true;
    setPatterns([...patterns, patternOfType(patterns.at(-1)?.nth ? 'nthWeekday' : 'weekly')]);
  }

  function remove(index) {
    setRemembered({});
    setPatterns(patterns.filter((_, at) => at !== index));
  }

  return (
    <>
      <View style={styles.patterns}>
        {patterns.map((pattern, index) => {
          const label = several
            ? t('schedule.numberedPattern', { number: index + 1 })
            : t('schedule.repeats');
          return (
            <View
              key={index}
              ref={index === patterns.length - 1 ? lastPattern : null}
              role="group"
              aria-label={label}
              style={index > 0 && styles.further}
            >
              <PatternEditor
                label={label}
                kind={kind}
                simple={simple}
                around={around}
                pattern={pattern}
                error={error?.at === index ? error : null}
                onChange={(changed) => replace(index, changed)}
                onChangeType={(type) => changeType(index, type)}
                onRemove={several ? () => remove(index) : undefined}
              />
            </View>
          );
        })}
        <NextDates schedule={value} kind={kind} />
      </View>
      <MoreOptions
        schedule={value}
        kind={kind}
        error={error?.at === 'last' ? error : null}
        onChange={onChange}
        card={card}
        patternRows={
          <Rows>
            {simple && <PatternTypeRow value={patterns[0].type} onChange={changeTypeFromBelow} />}
            {simple && patterns[0].months && (
              <MonthsRow pattern={patterns[0]} onChange={(changed) => replace(0, changed)} />
            )}
            <AddRow title={t('schedule.addPattern')} onPress={add} />
          </Rows>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  patterns: { gap: GAP.small },
  further: { marginTop: GAP.small },
});
