import { scheduleOf } from '../../src/calendar/schedule/recurrence.js';
import { range } from '../../src/utils/collections.js';
import { addDays } from '../../src/utils/dates.js';
import { createFakeScheduler } from '../fakes/scheduler.js';
import { aDuty, aRule, changesOf } from './records.js';
import { startTestApp } from './testApp.js';

export const BURNABLE = aRule({ notify: { dayBefore: '20:00', sameDay: null } });
export const SUNDAY_EVENING = Date.parse('2027-01-10T20:00:00+09:00');

export const stopClockOnThursday = () =>
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });

export const pause = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);
export const phoneOf = (app) => app.device.scheduler.phone.getState();
export const callsOf = (app) => app.device.scheduler.calls.splice(0).map(({ name }) => name);

export async function change(app, contents) {
  app.store.commit(changesOf(contents));
  await pause();
}

export async function startWith(rules, schedulerOptions) {
  const app = await startTestApp({ scheduler: createFakeScheduler(schedulerOptions) });
  await change(app, { rules });
  return app;
}

const dutyFor = (days, sameDay) =>
  aDuty({
    schedule: scheduleOf([
      { type: 'dates', dates: range(1, days).map((day) => addDays('2027-01-07', day)) },
    ]),
    notify: { dayBefore: null, sameDay },
  });
export const SIXTY_SEVEN_TRIGGERS = [dutyFor(34, '07:00'), dutyFor(33, '18:00')];
