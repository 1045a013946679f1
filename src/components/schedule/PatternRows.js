import { StyleSheet } from 'react-native';
import { isEveryWeeks, startingOn } from '../../calendar/schedule/everyWeeks.js';
import { useT } from '../../hooks/useT.js';
import { MAX_CYCLE_DAYS, MAX_WEEKS_APART } from '../../store/schemas/schedule.js';
import { GAP } from '../../theme/tokens.js';
import { IconButton } from '../common/controls/IconButton.js';
import { DateRow } from '../common/rows/DateRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { CountRow } from './CountRow.js';
import { MonthsRow } from './MonthsRow.js';
import { PatternTypeRow } from './PatternTypeRow.js';

// The settings of a pattern that the three simple choices cannot show.
export function PatternRows({ pattern, showsStart, onChange, onChangeType, onRemove }) {
  const t = useT();
  const change = (fields) => onChange({ ...pattern, ...fields });
  return (
    <RowGroup>
      <PatternTypeRow
        value={pattern.type}
        onChange={onChangeType}
        action={
          onRemove && (
            <IconButton
              icon="remove-circle-outline"
              colour="red"
              label={t('schedule.removePattern')}
              onPress={onRemove}
              style={styles.remove}
            />
          )
        }
      />
      {isEveryWeeks(pattern) && (
        <CountRow
          title={t('schedule.interval')}
          value={pattern.weeks}
          max={MAX_WEEKS_APART}
          labelOf={(count) => t('schedule.weekCount', { count })}
          onChange={(weeks) => change({ weeks })}
        />
      )}
      {pattern.type === 'cycle' && (
        <CountRow
          title={t('schedule.cycleLength')}
          value={pattern.length}
          max={MAX_CYCLE_DAYS}
          labelOf={(count) => t('dates.days', { count })}
          onChange={(length) => change({ length, on: pattern.on.filter((day) => day <= length) })}
        />
      )}
      {pattern.start && showsStart && (
        <DateRow
          title={t('schedule.start')}
          value={pattern.start}
          onChange={(start) => onChange(startingOn(pattern, start))}
        />
      )}
      {pattern.months && <MonthsRow pattern={pattern} onChange={onChange} />}
    </RowGroup>
  );
}

// Lines the icon up with the chevrons below it.
const styles = StyleSheet.create({ remove: { marginRight: -GAP.medium } });
