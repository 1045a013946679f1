// How a letter or a notice words things.

import { capitalised } from '../../i18n/sentences.js';
import { HOURS } from '../dates/findDates.js';
import { plainLetters } from '../dates/spellings.js';

const BULLETS =
  /^(?:[\s,;:：，、。・･*＊#•●○◯◎■□◆◇▼▽▶★☆※\-–—…→|｜]|\.+(?!\w)|[①-⑳]|[(（]?[\d０-９]{1,2}[.)．）](?![\d０-９])|[\d０-９]\s(?=[^\0-\x7F]))+/;
const LOOSE_END = /[\s,;:：，、・･\-–—…→|｜]$/;
const COUNT_OF_DAYS = /[(（]?\s*の?(?:計|全)?[\d０-９]{1,3}\s*(?:日間|連休|days)\s*[)）]?/g;
const OPENERS = '(（【[〔<＜《「『';
const CLOSERS = ')）】]〕>＞》」』';
const LEADING_TIME = new RegExp(`^${HOURS}`);
const LABEL_AT_END = /(?:^|\s)[(（【]?(?:自|開始日|変更[前後])[)）】]?$|(?<=..休[業暇み])期間$/;

// Drops brackets that have lost their other half, and a pair that holds everything.
function withoutStrayBrackets(text) {
  const open = [];
  const stray = new Set();
  for (let at = 0; at < text.length; at += 1) {
    if (OPENERS.includes(text[at])) open.push(at);
    else if (CLOSERS.includes(text[at])) {
      const opener = open.pop();
      if (opener === undefined || (opener === 0 && at === text.length - 1))
        stray.add(at).add(opener);
    }
  }
  for (const at of open) stray.add(at);
  return stray.size === 0 ? text : text.replace(/[^]/g, (sign, at) => (stray.has(at) ? '' : sign));
}

function trimmed(text) {
  let name = text.replace(BULLETS, '');
  while (LOOSE_END.test(name.slice(-1))) name = name.slice(0, -1);
  return name;
}

// The words beside a date, as a name. A time goes to the end, where it hides none of the name.
export function nameIn(text) {
  const words = withoutStrayBrackets(trimmed(text.replace(COUNT_OF_DAYS, '')));
  const name = trimmed(words.replace(LABEL_AT_END, ''));
  const [{ length }] = LEADING_TIME.exec(plainLetters(name)) ?? [''];
  return [trimmed(name.slice(length)), name.slice(0, length)].filter(Boolean).join(' ');
}

const test = (pattern) => (text) => pattern.test(plainLetters(text).trim());

export const isSentence = test(
  /。|(です|ます|ました|ません|ください|下さい)[がのけ、]?|\b(please|will|is|are)\b.*[.:]$|\bplease\b/,
);
export const isTitle = test(
  /お知らせ|ご?案内(?![一-龠])|について(?!の)|の件|一覧|カレンダ|(予定|勤務|当番|日程|シフト)表|[だた]より|便り|通信(?![一-龠])|^(subject|件名) ?:|\b(notice|schedule|calendar)\b/,
);
// Words that go with a letter's own date.
export const isLetterhead = test(
  /各位|wrote$|書きました|\S@\S|皆様|皆さ[んま]へ|御中|[部課局](作成|発行)|^(記|以上|敬具|拝啓|吉日)$|^(最終)?(作成|発行|更新|改[訂定]|掲載|配[布付]|出力|印刷|送信|受信)(日時?|者)?($|[ :])|^(現在|時点|付け?)$|^(sent|from|to|cc|dear|regards|(last )?updated|issued|revised|created|exported|printed|generated|as of)\b/,
);
export const namesSender = test(
  /((株式|有限|合同)会社|\(株\)|㈱)(?!.*(休|記念|[会式]$))|((総務|人事|管理|労務)[部課]|事務局|[校園社会]長)(長| [^休]{1,8})?$/,
);
export const isLabelOnly = test(
  new RegExp(
    `^((休[業暇日]|実施|開催)?(期 *間|日 *[時程付]|期 *日|日にち)|実施日|開催日|dates?|when|period)?( ?${HOURS})?$`,
  ),
);
// Words before a date that is no entry: what a list covers, an old date, or one kept for rain.
export const setsAside = test(/(対象|適用|有効)期間|変更前|雨天(の場合|時)|\((予備日|雨天)[^)]*$/);
export const pointsBelow = test(/以下|下記|次の|following|below/);

const DAYS_OFF = '(?:休業日?|休暇|休日|連休|お?休み)';
const NAMED_DAYS_OFF = `((?:お盆|[一-龠ァ-ヶーA-ZＡ-Ｚ]{0,10}?)の?${DAYS_OFF})`;
const AS_TOPIC = new RegExp(`${NAMED_DAYS_OFF}の?(?:期間)?(?:は|を|として|につきましては)、?\\s*$`);
const AS_PREDICATE = new RegExp(`${NAMED_DAYS_OFF}(?:期間)?(?:と|に|を|いた|致|させ|し|です|$)`);
const CLOSED =
  /\b(closed|shut down|(?:company )?holidays?)(?: (?:is|are|will be))?(?: (?:on|from))?\s*$|^\s*(?:is|are|will be) an? ((?:company )?holiday)/i;
const WORKS = /(?:(?:通常|平常|振替)(?:どおり|通り)?の?)?(?:出勤|営業|稼働|勤務)日?/;
const HELD = /^[^にはをで]{0,12}[には]、?(.{1,20}?)(?:を(?:行|実施|開催|予定)|があり)/;

// What a sentence says of the date between two of its parts, as `{ title, context }`. Where it
// does not plainly say what the day is, the fact `isAside`.
export function meaningInSentence(before, after) {
  const lead = before.split('。').at(-1);
  const rest = after.split('。')[0];
  const clause = rest.replace(/^[のは間、,\s]+/, '').split(/[、,]/)[0];
  const [, ...names] = AS_TOPIC.exec(lead) ?? CLOSED.exec(lead) ?? CLOSED.exec(rest) ?? [];
  const isDeadline = /^\s*(までに|迄に|以降)/.test(rest);
  const isOfTown = /収集|回収/.test(lead + rest);
  const daysOff = names.find(Boolean) ?? AS_PREDICATE.exec(clause)?.[1];
  if (daysOff && !isDeadline && !isOfTown)
    return { title: capitalised(daysOff.replace(/^の/, '')), context: '休業' };
  const [work] = WORKS.exec(clause) ?? [];
  if (work && !isDeadline) return { title: work, context: '出勤' };
  const [, held] = HELD.exec(rest) ?? [];
  if (held && !isDeadline) return { title: nameIn(held), context: '行事' };
  return { title: nameIn(`${lead.trim()} … ${rest.trim()}`.replace(/\.$/, '')), isAside: true };
}
