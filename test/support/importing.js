import { agenda } from '../../src/calendar/agenda.js';
import { itemTitle } from '../../src/calendar/items.js';
import { groupsOf } from '../../src/services/import/groups.js';
import { commitImport, initialChoices, planImport } from '../../src/services/import/planImport.js';
import { readChosenFile } from '../../src/services/import/sources.js';
import { translatorOf } from '../../src/services/settings.js';
import { changesOf } from './records.js';
import { startTestApp } from './testApp.js';

export function moveToDay(app, today) {
  jest.setSystemTime(new Date(`${today}T12:00`));
  app.store.setState({ today });
}

// It is Thursday 7 January 2027.
export async function startAppWith(contents = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00') });
  const app = await startTestApp();
  app.store.commit(changesOf(contents));
  return app;
}

export function chooseFile(app, content, name = 'file.txt') {
  app.device.files.choose(name, content);
  return readChosenFile(app);
}

// Imports as the screen does. `roles` maps a title to another role than the suggested one.
export function importSource(app, source, { area = 0, roles = {}, ...chosen } = {}) {
  const { entries, problems } = source.areas?.[area].read() ?? source;
  const groups = groupsOf(source.kind, entries);
  const initial = initialChoices(app.store.getState(), groups);
  const choices = {
    ...initial,
    ...chosen,
    roles: groups.map(({ title }, index) =>
      Object.hasOwn(roles, title) ? roles[title] : initial.roles[index],
    ),
  };
  const { items } = planImport(app.store.getState(), groups, choices);
  return { items, problems, undo: commitImport(app, groups, choices)?.undo };
}

export const importFile = async (app, content, choices) =>
  importSource(app, await chooseFile(app, content), choices);

// The days on which the calendar shows a title, as an item's name or as its note.
export function daysShowing(app, title, from = '2027-01-01', to = '2027-12-31') {
  const t = translatorOf(app.store.getState());
  return agenda(app.store.data(), from, to)
    .filter(({ items }) =>
      items.some((item) => [itemTitle(item, t), item.record.note].includes(title)),
    )
    .map(({ date }) => date);
}

// Dates of 2027, written as '01-07 01-11'.
export const in2027 = (monthDays) => monthDays.split(' ').map((monthDay) => `2027-${monthDay}`);
