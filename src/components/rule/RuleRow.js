import { useRouter } from 'expo-router';
import { itemLink } from '../../calendar/items.js';
import { describeRota, nextTurnText } from '../../calendar/rota/rotaText.js';
import { ruleLabel, ruleLook } from '../../calendar/rules.js';
import { isOver } from '../../calendar/schedule/recurrence.js';
import { describeSchedule } from '../../calendar/schedule/scheduleText.js';
import { useCalendarData } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';
import { useNextDates } from '../schedule/useNextDates.js';
import { useT } from '../../hooks/useT.js';
import { formatDate, relativeDay } from '../../i18n/formatDate.js';
import { daysApart, yearOf } from '../../utils/dates.js';
import { CHEVRON, Row } from '../common/rows/Row.js';
import { ReminderBadge } from '../reminders/ReminderBadge.js';

function nameOfDay(date, today, t) {
  if (daysApart(today, date) <= 1) return relativeDay(date, today, t);
  return formatDate(date, yearOf(date) === yearOf(today) ? 'shortWithWeekday' : 'shortFull', t);
}

// How it repeats, and when it is next.
function useDetailLines(rule) {
  const t = useT();
  const today = useToday();
  const data = useCalendarData();
  const [date] = useNextDates(rule.schedule, rule.kind, 1);
  if (date && rule.rota) return [describeRota(rule, today, t), nextTurnText(rule, data, today, t)];
  const next = date ? t('rule.next', { date: nameOfDay(date, today, t) }) : t('schedule.noNext');
  return [describeSchedule(rule.schedule, t, today), next];
}

export function RuleRow({ rule }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const lines = useDetailLines(rule);
  const hasEnded = isOver(rule.schedule, today);
  return (
    <Row
      look={ruleLook(hasEnded ? { ...rule, colour: 'grey' } : rule)}
      title={ruleLabel(rule, t)}
      titleColour={hasEnded ? 'secondary' : 'ink'}
      detail={lines.join('\n')}
      indicator={
        <>
          {!hasEnded && <ReminderBadge notify={rule.notify} />}
          {CHEVRON}
        </>
      }
      onPress={() => router.navigate(itemLink({ kind: rule.kind, record: rule }))}
    />
  );
}
