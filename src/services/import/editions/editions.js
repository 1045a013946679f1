// Tells whether a file is another edition of an earlier import, or goes on where one ended.

import { datesNear } from '../../../formats/schedules/fileSchedule.js';
import { partsOf } from '../../../formats/schedules/scheduleParts.js';
import { ALL_DATES, isWithin, monthsOf, spanOfDates } from '../../../formats/schedules/spans.js';
import { sortedBy } from '../../../utils/collections.js';
import { daysApart } from '../../../utils/dates.js';
import { roleOfTable } from '../plan/recordRoles.js';
import { hasUid, receiptsOf } from './receipts.js';

// Another area so soon is a slip put right. Later it is a move, and the past stays.
const DAYS_TO_NOTICE_A_SLIP = 60;
const FEW_DATES = 5;

const countOf = (items, test) => items.reduce((count, item) => count + Boolean(test(item)), 0);

// An import `isRelated` to the file if they have much in common, and `isAlike` if they could be the
// same file. `dates` are all the days that the import has.
async function likenessTo(record, file, progress) {
  const { things, cancelledUids, source, area, today } = file;
  const all = await receiptsOf(record, progress);
  const receipts = all.filter(({ table }) => roleOfTable(table));
  const [titles, marks] = [new Set(), new Set()];
  await progress.each(receipts, (receipt) => {
    titles.add(receipt.title);
    marks.add(receipt.title + receipt.date);
    if (hasUid(receipt)) marks.add(receipt.uid);
  });
  const names = new Set(record.rules.map(({ key }) => key));
  const ownTitles = new Set();
  let [related, same] = [0, 0];
  await progress.each(things, ({ name, print }) => {
    ownTitles.add(print.title);
    const isSame = names.has(name) || marks.has(print.title + print.date) || marks.has(print.uid);
    same += isSame;
    related += isSame || titles.has(print.title);
  });
  const ofRules = record.rules.flatMap(({ given }) => [
    ...new Set([...partsOf(given).dates, ...datesNear(given, today)]),
  ]);
  const hasItsName = source.name === record.name;
  const hasItsArea =
    source.areas.length > 1 && source.areas.some(({ name }) => name === record.area);
  const isOtherArea = hasItsArea && record.area !== area.name;
  const isMuch = 2 * related >= Math.min(things.length, receipts.length + record.rules.length);
  const isSameFile = hasItsArea || (hasItsName && source.name !== '');
  // Two schools share their terms and holidays, and a couple their contacts.
  const isMostlySame =
    source.kind !== 'contacts' && (things.length > FEW_DATES ? 2 : 4) * same >= things.length;
  return {
    record,
    hasItsArea,
    dates: [...ofRules, ...receipts.map(({ date }) => date)],
    isOtherArea,
    isOneResent:
      file.dates.length === 1 &&
      all.some((each) => hasUid(each) && each.uid === things[0].print.uid),
    isRelated:
      (isOtherArea && hasItsName) ||
      (related > 0 && isMuch) ||
      [...cancelledUids].some((uid) => marks.has(uid)),
    isAlike: isSameFile || isMostlySame,
    // A notice that corrects one break or one category says nothing of the others.
    isPartial: !isSameFile && 2 * ownTitles.size <= titles.size + names.size,
  };
}

// A corrected February stands for February alone, and a feed that begins today keeps the past.
function spanStoodFor({ dates, cancelled, isUndated, today }, earlier, isSlip) {
  if (isSlip || dates.length === 0) return ALL_DATES;
  if (isUndated) return { from: today, to: null };
  const { from, to } = monthsOf(dates);
  const mayHaveGone = earlier.isPartial ? 0 : Math.max(FEW_DATES, earlier.dates.length / 4);
  const leavesOut = (test) => countOf(earlier.dates, test) > mayHaveGone;
  const start = spanOfDates([...dates, ...cancelled.flatMap((each) => each.dates), today]).from;
  return {
    from: from > start && leavesOut((date) => date < from) ? from : start,
    to: leavesOut((date) => date > to) ? to : null,
  };
}

function isEditionOf({ dates, isUndated }, earlier) {
  if (!earlier.isAlike || dates.length === 0 || earlier.dates.length === 0) return false;
  if (earlier.isOneResent && earlier.dates.length > 1) return false;
  if (isUndated) return true;
  const [months, theirs] = [monthsOf(dates), spanOfDates(earlier.dates)];
  const inside = countOf(dates, (date) => isWithin(theirs, date));
  const isWhole =
    earlier.hasItsArea ||
    2 * dates.length >= countOf(earlier.dates, (date) => isWithin(months, date));
  return 2 * inside >= dates.length && isWhole;
}

// `file` is a preview with its `things`, `dates`, `isUndated` and `today`. Gives the `earlier`
// import that is most like it, whether it `replaces` that, over which `span`, and whether it then
// `keepsOtherRules` than its own. Null for none.
export async function editionOf(file, imports, progress) {
  const all = [];
  for (const record of imports) all.push(await likenessTo(record, file, progress));
  const own = spanOfDates(file.dates);
  const related = all
    .filter(({ isRelated }) => isRelated)
    .map((each) => ({ ...each, overlap: countOf(each.dates, (date) => isWithin(own, date)) }));
  const earlier = sortedBy(
    related,
    ({ overlap }) => overlap,
    ({ record }) => record.importedAt,
  ).at(-1);
  if (!earlier) return null;

  const { record, isOtherArea } = earlier;
  const months = isOtherArea && file.dates.length > 0 && monthsOf(file.dates);
  const isSameTable = months && earlier.dates.some((date) => isWithin(months, date));
  const isSlip = isSameTable && daysApart(record.importedAt, file.today) <= DAYS_TO_NOTICE_A_SLIP;
  const isContacts = file.source.kind === 'contacts';
  return {
    earlier: record,
    keepsOtherRules: earlier.isPartial && file.isUndated,
    replaces: isSameTable || isEditionOf(file, earlier),
    span: isContacts ? ALL_DATES : spanStoodFor(file, earlier, isSlip),
  };
}
