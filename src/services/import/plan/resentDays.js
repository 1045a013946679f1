// A shift or a collection that is sent again under its UID leaves the day that it had. For that,
// each single day of a rule with a UID of its own has a receipt, whose id is the rule's.

import { closuresFor } from '../../../calendar/holidays/holidays.js';
import { ruleLabel } from '../../../calendar/rules/rules.js';
import { withUnlisted } from '../../../calendar/schedule/dateLists.js';
import { withDay } from '../../../calendar/schedule/scheduleExceptions.js';
import { groupInto } from '../../../utils/collections.js';
import { datesFrom } from '../../../utils/dates.js';
import { groupPaced } from '../../../utils/progress.js';
import { isSameEvent, printOf, receiptLine, receiptsOf } from '../editions/receipts.js';
import { daysChanged } from './daysChanged.js';

// Gives a map from each such UID's fingerprint to its things, one for each group that it is in.
export async function daysByUid(groups, progress) {
  const things = [];
  for (const group of groups) {
    await progress.each(group.entries, ({ uid, dates, days, shiftDays = days, isRevised }) => {
      if (!uid || dates?.length !== 1) return;
      const print = printOf({ uid, title: group.name, date: dates[0], days: shiftDays });
      things.push({ group, print, isRevised });
    });
  }
  const byUid = await groupPaced(things, ({ print }) => print.uid, progress);
  const isOfOneDay = ([, alike]) => alike.every(({ print }) => print.date === alike[0].print.date);
  return new Map([...byUid].filter(isOfOneDay));
}

function receiptsOutdated(receipts, sent) {
  const differs = ({ uid, title, date }) =>
    sent.get(uid)?.every(({ print }) => print.title !== title || print.date !== date);
  const own = receipts.filter(({ table }) => table === 'rules');
  const changed = own.filter(differs);
  // Where most would change, this is the next roster, numbered as the last one was.
  if (changed.length > Math.max(1, own.length / 2)) return [];
  return changed.filter((receipt) =>
    sent
      .get(receipt.uid)
      .some(
        (thing) =>
          thing.isRevised || (thing.print.title === receipt.title && isSameEvent(thing, receipt)),
      ),
  );
}

const daysIn = (receipts, id) =>
  receipts
    .filter((receipt) => receipt.id === id)
    .flatMap(({ date, days }) => datesFrom(date, Number(days)));

// `sent` comes from `daysByUid`. Gives the `imports` and `rules` that lose a day, and what is
// `listed` of them. A receipt that `isReplaced` anyway is left to that.
export async function planResentDays(sent, isReplaced, context, progress) {
  const { data, t } = context;
  const [imports, outdated] = [[], []];
  for (const record of data.imports
    .all()
    .filter(({ rules }) => sent.size > 0 && rules.length > 0)) {
    const receipts = await receiptsOf(record, progress);
    const gone = receiptsOutdated(receipts, sent).filter((each) => !isReplaced(record, each));
    if (gone.length === 0) continue;
    const lines = new Set(gone.map(receiptLine));
    outdated.push(...gone);
    imports.push({
      ...record,
      rules: record.rules.map((share) => ({
        ...share,
        given: withUnlisted(share.given, daysIn(gone, share.id)),
      })),
      receipts: record.receipts.filter((line) => !lines.has(line)),
    });
  }

  const plan = { imports, rules: [], listed: [] };
  for (const [id, gone] of groupInto(outdated, (receipt) => receipt.id)) {
    const rule = data.rules.get(id);
    if (!rule) continue;
    const takeOff = (left, date) => withDay(left, date, false, closuresFor(data, rule.kind, rule));
    const schedule = daysIn(gone, id).reduce(takeOff, rule.schedule);
    plan.rules.push({ ...rule, schedule });
    plan.listed.push(...daysChanged(ruleLabel(rule, t), rule.schedule, schedule, context));
  }
  return plan;
}
