import { reminderPlan } from '../../src/calendar/reminders/reminderPlan.js';
import { translatorOf } from '../../src/services/settings.js';
import { groupInto } from '../../src/utils/collections.js';

const LONGEST_DAY_MS = 25 * 3_600_000;
// A reminder this close may already have rung.
const IMMINENT_MS = 5000;

export function expectWholeRecords({ events, eventTypes, photos, setAside }) {
  const photosByDay = [...groupInto(photos.all(), ({ date }) => date).values()];
  expect({
    eventsWithoutType: events.all().filter(({ typeId }) => typeId && !eventTypes.get(typeId)),
    daysWithFourthPhoto: photosByDay.filter((day) => day.length > 3),
    unreadable: setAside.all(),
  }).toEqual({ eventsWithoutType: [], daysWithFourthPhoto: [], unreadable: [] });
}

// A fake photo holds its shot's address, so half a file has no extension at its end.
export function expectEveryPhotoFile({ photos }, { photoFiles }) {
  const isWhole = (bytes) => /\.jpe?g$/.test(new TextDecoder().decode(bytes));
  const withoutFile = photos
    .all()
    .filter(({ fileName }) => !isWhole(photoFiles.files.get(fileName)));
  expect(withoutFile).toEqual([]);
}

// The plan's 60 days count from `plannedAt`, when the app last looked at its reminders.
export function expectPendingToEqualPlan(state, { scheduler }, plannedAt) {
  const { permission, pending } = scheduler.phone.getState();
  const options = { now: plannedAt, capacity: scheduler.capacity, t: translatorOf(state) };
  const toCome = (reminders) => reminders.filter(({ at }) => at > Date.now() + IMMINENT_MS);
  expect(Math.abs(Date.now() - plannedAt)).toBeLessThan(LONGEST_DAY_MS);
  expect(toCome(pending)).toEqual(
    permission === 'granted' ? toCome(reminderPlan(state.data, options)) : [],
  );
}
