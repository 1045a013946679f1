import { formatDate, formatNearDate } from '../../i18n/formatDate.js';
import { joinDetails } from '../../i18n/sentences.js';
import { lineupInUse, nextTurns } from './turns.js';

// "Thu, Jan 7", or "Jan 4 – Jan 10". With `today`, another year than its own is said.
export function spanText({ first, last }, t, today = first) {
  if (first === last) return formatNearDate(first, 'shortWithWeekday', today, t);
  return t('dates.span', {
    first: formatNearDate(first, 'short', today, t),
    last: formatDate(last, 'short', t),
  });
}

export const turnDates = ({ days }, today, t) =>
  spanText({ first: days[0].date, last: days.at(-1).date }, t, today);

export const turnRemarks = ({ isOwn, name, dueName }, t) => [
  isOwn && t('rota.yourTurn'),
  name !== dueName && t('rota.inPlaceOf', { name: dueName }),
];

export function describeRota({ rota }, today, t) {
  const { names, changes } = lineupInUse(rota, today);
  return joinDetails([t('rota.nameCount', { count: names.length }), t(`rota.pace.${changes}`)], t);
}

// When the user's own turn comes, or else whose comes next.
export function nextTurnText(rule, data, today, t) {
  const [own] = rule.rota.ownName ? nextTurns(rule, data, today, 1, ({ isOwn }) => isOwn) : [];
  if (own) {
    const isUnderWay = own.days[0].date <= today;
    return t(isUnderWay ? 'rota.ownNow' : 'rota.ownNext', { dates: turnDates(own, today, t) });
  }
  const [next] = nextTurns(rule, data, today, 1);
  if (!next) return t('rota.noTurns');
  return t('rota.nextTurn', { name: next.name, dates: turnDates(next, today, t) });
}
