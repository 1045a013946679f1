// A share is what one import has in one rule: `{ id, key, given, own, takesOver }`, as the schema of
// imports explains. A rule changes by the difference between a share and the one that follows it,
// so the user's edits and other imports' days are never touched.

import { isRunning } from '../../../calendar/schedule/timeline.js';
import {
  joined,
  merged,
  outside,
  partsOf,
  scheduleOfParts,
  spanOf,
} from '../../../formats/schedules/scheduleParts.js';
import { addDays } from '../../../utils/dates.js';

const NOTHING = partsOf(null);

export const otherSharesIn = ({ id }, { data, replaced }) =>
  data.imports
    .all()
    .filter((each) => each !== replaced)
    .flatMap(({ rules }) => rules.filter((share) => share.id === id));

// The rule as it would be with these days given, had the user changed nothing.
function untouched(given, { own, takesOver }, others) {
  const [theirs, mine] = [given, own].map(partsOf);
  const span = takesOver && spanOf(theirs);
  return joined([
    span ? outside(span, mine) : mine,
    theirs,
    ...others.map((each) => partsOf(each.given)),
  ]);
}

// A shift is skipped wherever another took its day, which must not hide a date that is new to it.
function withNewDatesShown({ steps, dates, changes }, before, after) {
  const [known, given] = [before, after].map((parts) => new Set(parts.dates));
  const hides = ({ from }) => given.has(from) && !known.has(from);
  const movedTo = changes.filter(hides).flatMap(({ to }) => to ?? []);
  return {
    steps,
    dates: [...new Set([...dates, ...movedTo])],
    changes: changes.filter((change) => !hides(change)),
  };
}

// The rule's parts once the share's days have gone from `before` to `after`. Either may be null.
export function partsAfter(rule, share, [before, after], context) {
  const others = otherSharesIn(rule, context);
  const [was, now] = [before, after].map((given) => untouched(given, share, others));
  const parts = merged(partsOf(rule.schedule), was, now);
  return rule.shift ? withNewDatesShown(parts, was, now) : parts;
}

// Weekdays with no date of their own begin on the chosen day.
const begun = (file, from) =>
  from && isRunning(file.steps[0])
    ? { ...file, steps: outside({ from: null, to: addDays(from, -1) }, file).steps }
    : file;

// The share once a new edition has replaced its days within `span`.
export function nextShare(share, file, key, { span }) {
  const before = partsOf(share.given);
  // What the user had before the first edition stays as it was.
  const from = span.from ?? (share.own && spanOf(before)?.from);
  return {
    ...share,
    key,
    given: scheduleOfParts(joined([outside(span, before), begun(file, from)])),
  };
}

// The first share of an import in a rule that is already there.
export function firstShare(rule, file, key, context) {
  const { replaces, span, today } = context;
  const others = otherSharesIn(rule, context);
  const given = begun(file, replaces ? span.from : today);
  const mine = merged(partsOf(rule.schedule), untouched(null, {}, others), NOTHING);
  const inFile = new Set(given.dates);
  const own = { ...mine, changes: [], dates: mine.dates.filter((date) => inFile.has(date)) };
  const isMadeByImports = others.some((each) => each.own === null) && !spanOf(own);
  const canTakeOver = own.steps.some(isRunning);
  const takesOver = canTakeOver && (replaces || others.some((each) => each.takesOver));
  return {
    canTakeOver,
    share: {
      id: rule.id,
      key,
      given: scheduleOfParts(given),
      own: isMadeByImports ? null : scheduleOfParts(own),
      takesOver,
    },
  };
}
