// One rule, edited as its form would. `startEditing` gives each test a new `app`.

import { agenda } from '../../src/calendar/agenda.js';
import { patternOfType } from '../../src/calendar/schedule/patterns.js';
import { withPeriod } from '../../src/calendar/schedule/scheduleDraft.js';
import { draftOfRule } from '../../src/services/rules/ruleDrafts.js';
import { saveRule, toggleRuleDate } from '../../src/services/rules/rules.js';
import { dayOf, firstOfMonth, lastOfMonth, toDate } from '../../src/utils/dates.js';
import { changesOf } from './records.js';
import { startTestApp } from './testApp.js';

export const TODAY = '2026-11-10';
export const ID = 'rule';
export const [nov, dec] = [11, 12].map((month) => (day) => toDate(2026, month, day));
export const listed = (...dates) => patternOfType('dates', { dates });
export const cycle = (start) => patternOfType('cycle', { start, length: 7, on: [1] });

export let app;

export async function startEditing() {
  app = await startTestApp();
  app.store.setState({ today: TODAY });
}

export const stored = () => app.store.data().rules.get(ID);
export const given = (make, schedule) =>
  app.store.commit(changesOf({ rules: [make({ id: ID, schedule })] }));
export const itemsIn = (from, to) =>
  agenda(app.store.data(), from, to).flatMap(({ items }) => items);
export const itemOn = (date) => itemsIn(date, date)[0];
export const daysIn = (month) =>
  itemsIn(firstOfMonth(month), lastOfMonth(month)).map(({ date }) => dayOf(date));
export const stamp = (...dates) => dates.forEach((date) => toggleRuleDate(app, ID, date));
export const openForm = () => draftOfRule(stored(), app.store.getState().today);

export function edited({ period, ...fields }, draft = openForm()) {
  return { ...draft, schedule: { ...withPeriod(draft.schedule, period), ...fields } };
}
export const edit = (...changes) => saveRule(app, edited(...changes));
