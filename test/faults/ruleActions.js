import { agenda } from '../../src/calendar/agenda.js';
import { itemsTakenOff } from '../../src/calendar/schedule/takenOff.js';
import { draftOfRule, newRuleDraft } from '../../src/services/rules/ruleDrafts.js';
import * as rules from '../../src/services/rules/rules.js';
import {
  moveOccurrence,
  restoreOccurrence,
  skipOccurrence,
} from '../../src/services/schedule/occurrences.js';
import { addDays, localDate } from '../../src/utils/dates.js';
import { onOneOf, someDate, someNotify, someSchedule, someScope, someText } from './inputs.js';

// Does nothing when a random week has no such item.
const onItemAmong = (itemsOf) => (action) => (world) => {
  const from = someDate(world.dice);
  const days = agenda(world.data(), from, addDays(from, 6));
  const item = world.dice.pick(days.flatMap((day) => itemsOf(day, world.data())));
  return item && action(world, item);
};

const onOccurrence = onItemAmong(({ items }) => items.filter(({ record }) => record.schedule));
const onTakenOff = onItemAmong(({ date }, data) => itemsTakenOff(data, date));

function saveRule({ app, dice, data }, rule) {
  const draft = rule
    ? draftOfRule(rule, localDate())
    : newRuleDraft(dice.pick(['garbage', 'duty']), data());
  const scope = dice.chance(0.3) ? 'fromDate' : someScope(dice);
  return rules.saveRule(app, {
    ...draft,
    label: someText(dice),
    note: someText(dice),
    schedule: { ...someSchedule(dice), scope, since: someDate(dice) },
    notify: someNotify(dice),
  });
}

export const RULE_ACTIONS = {
  addRule: [3, saveRule],
  editRule: [2, onOneOf('rules', saveRule)],
  stampRule: [
    2,
    onOneOf('rules', ({ app, dice }, { id }) => rules.toggleRuleDate(app, id, someDate(dice))),
  ],
  endRule: [1, onOneOf('rules', ({ app }, { id }) => rules.endRule(app, id))],
  deleteRule: [2, onOneOf('rules', ({ app }, { id }) => rules.deleteRule(app, id))],
  skipOnce: [1, onOccurrence(({ app }, item) => skipOccurrence(app, item))],
  moveOnce: [1, onOccurrence(({ app, dice }, item) => moveOccurrence(app, item, someDate(dice)))],
  putBackOnce: [1, onTakenOff(({ app }, item) => restoreOccurrence(app, item))],
};
