// A roster whose shifts go by their marks. `startEditing` gives each test a new `app`.

import { shiftsOf } from '../../src/calendar/roster/shiftDays.js';
import { saveRotation } from '../../src/services/roster/rotation.js';
import { datesBetween } from '../../src/utils/dates.js';
import { dutyItems, startAppOn } from './dutyApp.js';

export const TODAY = '2027-01-07';

export let app;

export async function startEditing() {
  app = await startAppOn(TODAY);
}

export const data = () => app.store.data();
export const shiftMarked = (mark) => shiftsOf(data()).find((shift) => shift.mark === mark);
export const idOf = (mark) => shiftMarked(mark)?.id ?? null;
export const marksOn = (date) =>
  dutyItems(data(), date)
    .map(({ record }) => record.mark)
    .join('') || '-';
export const marksIn = (from, to) => datesBetween(from, to).map(marksOn).join(' ');
export const rotate = (start, marks, choice) =>
  saveRotation(app, { start, sequence: [...marks].map(idOf) }, choice);
