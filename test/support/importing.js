import { agenda } from '../../src/calendar/agenda.js';
import { itemTitle } from '../../src/calendar/items.js';
import { commitImport } from '../../src/services/import/imports.js';
import { planImport, previewImport } from '../../src/services/import/preview.js';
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

// Answers are given as `{ kind: date }` or, for a code, as `{ code: name }`.
function answersTo(questions, wanted) {
  const valueOf = ({ kind, title, options }) =>
    options ? options.find(({ date }) => date === wanted[kind])?.value : wanted[title];
  return Object.fromEntries(questions.map((question) => [question.key, valueOf(question)]));
}

// Imports as the screen does. `area` is a name or a place in the list, and `roles` maps a title to
// another role than the suggested one. Gives the preview's and the plan's fields, and the `undo`.
export async function importSource(app, source, { area = 0, roles = {}, answers, ...chosen } = {}) {
  const place = { area: source.areas[area] ?? source.areas.find(({ name }) => name === area) };
  const asked = await previewImport(app, source, place);
  const { preview, choices: suggested } = answers
    ? await previewImport(app, source, {
        ...place,
        answers: answersTo(asked.preview.questions, answers),
      })
    : asked;
  const changed = preview.groups.filter(({ title }) => Object.hasOwn(roles, title));
  const choices = {
    ...suggested,
    ...chosen,
    roles: {
      ...suggested.roles,
      ...Object.fromEntries(changed.map(({ key, title }) => [key, roles[title]])),
    },
  };
  const { plan } = await planImport(app, preview, choices);
  const { undo, errors } = await commitImport(app, preview, choices);
  expect(errors).toBeUndefined();
  return { ...preview, ...plan, choices, undo };
}

export async function importFile(app, content, { name, ...choices } = {}) {
  const { source, errors } = await chooseFile(app, content, name);
  expect(errors).toBeUndefined();
  return importSource(app, source, choices);
}

export async function appWithFile(content, choices) {
  const app = await startAppWith();
  return { app, ...(await importFile(app, content, choices)) };
}

// All that the calendar shows, as `{ 'duty 早番': '02-01 02-02' }`. Dates of 2027 lose their year.
export function shownBy(app, from = '2027-01-01', to = '2028-12-31') {
  const t = translatorOf(app.store.getState());
  const shown = {};
  for (const { date, items, company, isWorking } of agenda(app.store.data(), from, to)) {
    const names = [
      ...items.map((item) => `${item.kind} ${itemTitle(item, t)}`),
      company && `holiday ${company.names}`.trim(),
      isWorking && 'workday',
    ];
    for (const name of names.filter(Boolean)) {
      shown[name] = `${shown[name] ?? ''} ${date.replace('2027-', '')}`.trim();
    }
  }
  return shown;
}

// February 2027 begins on a Monday.
export const shownInFebruary = (app) => shownBy(app, '2027-02-01', '2027-02-28');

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
