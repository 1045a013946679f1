import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemKey, itemLook, itemTitle } from '../../calendar/items.js';
import { shiftOn } from '../../calendar/roster/shiftDays.js';
import { ruleLabel } from '../../calendar/rules/rules.js';
import { itemsTakenOff } from '../../calendar/schedule/takenOff.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useApp } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { restoreOccurrence } from '../../services/schedule/occurrences.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { FieldError } from '../common/controls/FieldError.js';
import { Row } from '../common/rows/Row.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { ClosedDaySheet } from './ClosedDaySheet.js';
import { useDayAction } from './useDayAction.js';

function skippedText({ record, date }, data, t) {
  if (!record.shift) return t('schedule.occurrence.skipped');
  const other = shiftOn(data, date);
  return other
    ? t('roster.shift.replacedBy', { name: ruleLabel(other, t) })
    : t('roster.shift.erased');
}

function ExceptionRow({ item, data }) {
  const t = useT();
  const app = useApp();
  const { finish, error } = useDayAction();
  const on = (date) => ({ date: formatDate(date, 'shortWithWeekday', t) });
  const title = itemTitle(item, t);
  const content = { look: { ...itemLook(item), colour: 'grey' }, title, titleColour: 'secondary' };
  const moved = item.movedTo && t('schedule.occurrence.movedTo', on(item.movedTo));

  if (item.reason) {
    const reason = joinDetails([t(`schedule.occurrence.reasons.${item.reason}`), moved], t);
    return (
      <SheetRow
        {...content}
        detail={reason}
        sheet={(close) => <ClosedDaySheet item={item} reason={reason} onClose={close} />}
      />
    );
  }

  const putBack = () =>
    finish(t('schedule.occurrence.backOn', on(item.date)), restoreOccurrence(app, item));
  return (
    <View style={error && styles.withError}>
      <View style={styles.line}>
        <View style={styles.item}>
          <Row {...content} detail={moved ?? skippedText(item, data, t)} />
        </View>
        <Button
          variant="outline"
          label={t('schedule.occurrence.putBack')}
          aria-label={t('schedule.occurrence.putBackNamed', { name: title })}
          onPress={putBack}
          style={styles.putBack}
        />
      </View>
      {error && <FieldError error={error} />}
    </View>
  );
}

// What the user, a holiday or the year-end break took off a date.
export function ExceptionRows({ date }) {
  const t = useT();
  const data = useCalendarData();
  const items = useMemo(() => itemsTakenOff(data, date), [data, date]);
  if (items.length === 0) return null;
  return (
    <Section label={t('schedule.occurrence.takenOff')}>
      <RowGroup>
        {items.map((item) => (
          <ExceptionRow key={itemKey(item)} item={item} data={data} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.small,
  },
  // The button drops below before it squeezes the name any further.
  item: { flexGrow: 1, flexBasis: 180 },
  putBack: { marginVertical: GAP.small },
  withError: { paddingBottom: GAP.small },
});
