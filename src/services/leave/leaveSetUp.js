import { hasAnsweredSetUp } from '../../calendar/leave/leaveLeft.js';
import { setting } from '../../store/changes.js';
import { isSame } from '../../utils/merging.js';
import { commitAny } from '../commits.js';
import { errorsOf } from '../results.js';
import { hourlyDraft, hourlyFrom, hourlyProblems } from './hourlyLeave.js';
import { trackingDraft, trackingFrom, trackingProblems } from './leaveTracking.js';

export const setUpDraft = (settings, today) => ({
  tracksGrants: settings.leaveTracking?.isOn ?? !hasAnsweredSetUp(settings),
  ...trackingDraft(settings.leaveTracking, today),
  ...hourlyDraft(settings.hourlyLeave),
  offersOtherDaysOff: settings.offersOtherDaysOff,
});

const switchedOff = (current) => current && { ...current, isOn: false };

// Switching a part off keeps its answers, and no record is ever changed.
export function saveSetUp({ store }, draft) {
  const { today, data } = store.getState();
  const { settings } = data;
  const { tracksGrants, byHour, offersOtherDaysOff } = draft;

  const hourlyErrors = byHour ? errorsOf(hourlyProblems(draft)) : null;
  const hourlyLeave =
    byHour && !hourlyErrors ? hourlyFrom(draft, data, today) : switchedOff(settings.hourlyLeave);
  const errors = errorsOf({
    ...(tracksGrants && trackingProblems(draft, hourlyLeave.workHours, today)),
    ...hourlyErrors,
  });
  if (errors) return { errors };

  const leaveTracking = tracksGrants
    ? trackingFrom(draft, settings.leaveTracking, today)
    : switchedOff(settings.leaveTracking);
  const changes = Object.entries({ leaveTracking, hourlyLeave, offersOtherDaysOff })
    .filter(([name, value]) => !isSame(value, settings[name]))
    .map(([name, value]) => setting(name, value));
  return commitAny(store, changes);
}
