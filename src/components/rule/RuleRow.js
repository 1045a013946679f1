import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { closuresFor } from '../../calendar/holidays/holidays.js';
import { itemLink } from '../../calendar/items.js';
import { isReminderOn } from '../../calendar/reminders/notify.js';
import { describeRota, nextTurnText } from '../../calendar/rota/rotaText.js';
import { ruleLabel, ruleLook } from '../../calendar/rules/rules.js';
import { isOver, nextDates } from '../../calendar/schedule/recurrence.js';
import { describeComing, describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatNearDate, relativeDay } from '../../i18n/formatDate.js';
import { NARROW_BELOW } from '../../theme/tokens.js';
import { daysApart } from '../../utils/dates.js';
import { useTextRoom } from '../common/display/useTextRoom.js';
import { CHEVRON, Row } from '../common/rows/Row.js';
import { ReminderBadge } from '../reminders/ReminderBadge.js';

function nameOfDay(date, today, t) {
  if (daysApart(today, date) <= 1) return relativeDay(date, today, t);
  return formatNearDate(date, 'shortWithWeekday', today, t);
}

// How it repeats, when it is next, and how its days are about to change.
function detailLines(rule, data, today, t) {
  const { schedule } = rule;
  const [date] = nextDates(schedule, today, 1, closuresFor(data, rule.kind, rule));
  if (date && rule.rota) return [describeRota(rule, today, t), nextTurnText(rule, data, today, t)];
  const next = date ? t('rule.next', { date: nameOfDay(date, today, t) }) : t('schedule.noNext');
  return [describeSchedule(schedule, t, today), next, describeComing(schedule, t, today)].filter(
    Boolean,
  );
}

export function RuleRow({ rule }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const data = useCalendarData();
  const lines = useMemo(() => detailLines(rule, data, today, t), [rule, data, today, t]);
  const hasEnded = isOver(rule.schedule, today);
  const rings = !hasEnded && isReminderOn(rule.notify);
  // A bell and a chevron together would leave the words half of the row.
  const isCramped = useTextRoom() < NARROW_BELOW;
  return (
    <Row
      look={ruleLook(hasEnded ? { ...rule, colour: 'grey' } : rule)}
      title={ruleLabel(rule, t)}
      titleColour={hasEnded ? 'secondary' : 'ink'}
      detail={lines.join('\n')}
      indicator={
        <>
          {rings && <ReminderBadge notify={rule.notify} />}
          {!(rings && isCramped) && CHEVRON}
        </>
      }
      onPress={() => router.navigate(itemLink({ kind: rule.kind, record: rule }))}
    />
  );
}
