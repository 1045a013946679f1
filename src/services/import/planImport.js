import { NO_REMINDER } from '../../calendar/notify.js';
import { put, setting } from '../../store/changes.js';
import { withChanges } from '../../store/data.js';
import { undoWhile } from '../../store/undo.js';
import { eventsOfType } from '../eventTypes.js';
import { translatorOf } from '../settings.js';
import { eventsByTitle, planEvents, typeOfGroup } from './planEvents.js';
import { isAmongHolidays, planHolidays } from './planHolidays.js';
import { planRule, ruleOfGroup } from './planRule.js';

export const LEFT_OUT = 'leftOut';

const PLANNERS = {
  garbage: (group, context) => planRule(group, 'garbage', context),
  duty: (group, context) => planRule(group, 'duty', context),
  event: planEvents,
  holiday: planHolidays,
  [LEFT_OUT]: () => ({ changes: [] }),
};

// What a group has become before counts for more than what its title suggests.
function usualRole(group, { data, today }) {
  const earlier = [
    ruleOfGroup(data.rules.all(), group)?.kind,
    isAmongHolidays(data, group, today) && 'holiday',
    typeOfGroup(data, group) && 'event',
  ];
  return earlier.find((role) => group.roles.includes(role)) ?? group.role;
}

// `roles` has one for each group, in their order.
export const initialChoices = (state, groups) => ({
  roles: groups.map((group) => usualRole(group, state)),
  notify: NO_REMINDER,
  yearEndBreak: state.data.settings.yearEndBreak,
  changesFrom: state.today,
});

// Works out what an import would do, and changes nothing. Each of `items` has its `group`, `role`,
// `look` and `next` dates, and says how many records are `added` and `updated`.
export function planImport(state, groups, choices) {
  const { today } = state;
  const changesBreak =
    choices.roles.includes('garbage') &&
    JSON.stringify(choices.yearEndBreak) !== JSON.stringify(state.data.settings.yearEndBreak);
  const settings = changesBreak ? [setting('yearEndBreak', choices.yearEndBreak)] : [];
  const changesFrom = choices.changesFrom > today ? choices.changesFrom : today;
  const shared = {
    today,
    groups,
    choices,
    t: translatorOf(state),
    changesFrom,
    eventsTitled: eventsByTitle(state.data),
  };

  const now = Date.now();
  let data = withChanges(state.data, settings);
  const items = groups.map((group, index) => {
    const role = choices.roles[index];
    // A day lists its items by age, so this keeps the order of the file.
    const createdAt = new Date(now + index).toISOString();
    const item = {
      group,
      role,
      added: 0,
      updated: 0,
      ...PLANNERS[role](group, { ...shared, data, createdAt }),
    };
    data = withChanges(data, item.changes);
    return item;
  });
  return { items, changesFrom, changes: [...settings, ...items.flatMap((item) => item.changes)] };
}

// An imported type stays once the user has put events of their own in it.
function keepingUsedTypes(store, undo) {
  const types = store.data().eventTypes.all();
  undo();
  const data = store.data();
  const isMissed = ({ id }) => !data.eventTypes.get(id) && eventsOfType(data, id).length > 0;
  store.commit(types.filter(isMissed).map((type) => put('eventTypes', type)));
}

// Plans again on the data as it is now, so that a second tap or another tab adds nothing.
export function commitImport({ store }, groups, choices) {
  const { items, changes } = planImport(store.getState(), groups, choices);
  if (changes.length === 0) return null;
  const undo = store.commit(changes);
  return { items, undo: undoWhile(undo.isPossible, () => keepingUsedTypes(store, undo)) };
}
