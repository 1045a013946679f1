import { agenda } from '../../src/calendar/agenda.js';
import { firstDayOfVisit } from '../../src/calendar/events/events.js';
import { PLAIN_REPEATS } from '../../src/calendar/schedule/plainRepeats.js';
import { deleteEvent, toggleEventOn } from '../../src/services/events/events.js';
import { deleteEventType, saveEventType } from '../../src/services/events/eventTypes.js';
import { deleteVisits } from '../../src/services/events/visitEdits.js';
import { addDays } from '../../src/utils/dates.js';
import { saveInEventForm } from '../support/eventApp.js';
import { onOneOf, someDate, someNotify, someSchedule, someText } from './inputs.js';

const saveType = ({ app, dice }, type) =>
  saveEventType(app, {
    id: type?.id,
    name: someText(dice),
    mark: '',
    colour: 'blue',
    notify: someNotify(dice),
  });

const someRepeat = (dice) =>
  dice.pick([
    { repeat: 'never' },
    { repeat: dice.pick(Object.keys(PLAIN_REPEATS)) },
    { repeat: 'custom', schedule: (draft) => ({ ...draft, periods: someSchedule(dice).periods }) },
  ]);

function save({ app, dice, data }, visits) {
  const edits = {
    ...((!visits.id || dice.chance(0.5)) && {
      title: someText(dice),
      typeId: dice.pick([null, ...data().eventTypes.all()])?.id ?? null,
      notify: someNotify(dice),
      days: dice.pick([1, 1, 3, 40]),
    }),
    ...(dice.chance(0.3) && { date: someDate(dice) }),
    ...(visits.reach !== 'one' && someRepeat(dice)),
    note: someText(dice),
  };
  return saveInEventForm(app, visits, edits);
}

const onVisits = (action) => (world) => {
  const { dice, data } = world;
  const from = someDate(dice);
  const items = agenda(data(), from, addDays(from, 13), ['event']).flatMap((day) => day.items);
  const item = dice.pick(items.filter(({ record }) => record.schedule));
  const reach = dice.pick(['one', 'later']);
  return item && action(world, { id: item.record.id, date: firstDayOfVisit(item), reach });
};

export const EVENT_ACTIONS = {
  addType: [4, saveType],
  editType: [2, onOneOf('eventTypes', saveType)],
  deleteType: [1, onOneOf('eventTypes', ({ app }, { id }) => deleteEventType(app, id))],
  addEvent: [4, (world) => save(world, { date: someDate(world.dice), reach: 'all' })],
  editEvent: [2, onOneOf('events', (world, { id }) => save(world, { id, reach: 'all' }))],
  editVisits: [3, onVisits(save)],
  stampEvent: [
    2,
    onOneOf('eventTypes', ({ app, dice }, { id }) => toggleEventOn(app, id, someDate(dice))),
  ],
  deleteEvent: [1, onOneOf('events', ({ app }, { id }) => deleteEvent(app, id))],
  deleteVisits: [2, onVisits(({ app }, visits) => deleteVisits(app, visits))],
};
