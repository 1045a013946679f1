import { HOLIDAY_TABLES } from '../../calendar/holidays/holidays.js';
import { withComingListsInStep, withPastTurnsKept } from '../../calendar/rota/keepingTurns.js';
import { put } from '../../store/changes.js';
import { withChanges } from '../../store/data.js';

const isOfBreak = ({ kind, key }) => kind === 'preferences' && key === 'yearEndBreak';
const isOfHolidays = ({ kind }) => HOLIDAY_TABLES.includes(kind);
const heedsHolidays = ({ periods }) => periods.some(({ onHolidays }) => onHolidays !== 'keep');

// A holiday or the year-end break can take days from a rota, past ones too. This adds to the
// changes whatever keeps its turns from shifting.
export function keepingTurns({ data, today }, changes) {
  const closings = changes.filter((change) => isOfBreak(change) || isOfHolidays(change));
  const isReached = ({ rota, schedule }) =>
    (rota.pausesAtYearEnd && closings.some(isOfBreak)) ||
    (heedsHolidays(schedule) && closings.some(isOfHolidays));

  const rotas = data.rules.all().flatMap((rule) => {
    if (!rule.rota || !isReached(rule)) return [];
    const changed = withChanges(data, closings);
    const before = { earlier: { rule, data }, today };
    const kept = withComingListsInStep(withPastTurnsKept(rule, changed, before), changed, before);
    return kept === rule ? [] : put('rules', kept);
  });
  return [...rotas, ...changes];
}
