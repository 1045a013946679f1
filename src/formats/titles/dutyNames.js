import { inUsualWidth } from '../../utils/typedText.js';
import { withoutPictures } from './plainTitle.js';

const SHIFT =
  /(?:[当宿日]直|[夜日半]勤|[早遅中昼夜]番|[早遅]出|[準深]夜勤?|オンコール|[1-3一二三a-d](?:直|勤務?))(?:明け?|入り?|[\dA-Z①-⑨]{1,2})?$/i;
const ANY_SHIFT =
  /^(?:\S{0,4}シフト ?[\dA-Z]{0,2}|(?:\w+ ){0,2}(?:shift|on.?call)(?: [\dA-Z]{1,2})?)$/i;
const TURN = /(?:当番|\bduty)[ \dA-Z]{0,2}(?:$|[(:])/i;
const ABOUT_DUTY = /提出|希望|締|〆|会議|打ち?合わ?せ|研修会|手当|swap|meeting|request/i;
const DATE_OR_TIME =
  /(?:\d{4}[-/年])?\d{1,2}[/月]\d{1,2}日?|\d{1,2}(?::\d\d|時(?:\d\d?分|半)?|(?= ?[-~〜–] ?\d))(?: ?[ap]m)?(?: ?[-~〜–] ?翌?(?:\d{1,2}(?::\d\d|時(?:\d\d?分|半)?)?(?: ?[ap]m)?)?)?/gi;

// The duty that a title names, or null. A shift is the same whatever time, date or remark stands
// with it, but a turn keeps its remark, which usually says whose it is.
export function dutyNamedBy(title) {
  if (!/[直勤番出夜フー]|shift|call|duty/i.test(title) || ABOUT_DUTY.test(title)) return null;
  const text = inUsualWidth(withoutPictures(title)).replace(DATE_OR_TIME, ' ').trim();
  const phrases = text.split(/[()【】[\]/:,、@※|]/).map((phrase) => phrase.trim());
  const shift = phrases.flatMap((phrase) => phrase.split(' ')).find((word) => SHIFT.test(word));
  return (
    shift ?? phrases.find((phrase) => ANY_SHIFT.test(phrase)) ?? (TURN.test(text) ? text : null)
  );
}

export const namesTurn = (title) => TURN.test(title);

export const namesDayOff = (title) =>
  /^(?:お?休み?|休日|公休?|週休|非番|希望休|指定休|(?:day )?off)$/i.test(withoutPictures(title));

// Alone these could be anything, but among shifts they are more of the roster.
export const fitsRoster = (title) =>
  namesDayOff(title) ||
  /^\d\d?(?::\d\d)? ?[-~〜–] ?\d\d?(?::\d\d)?$/.test(inUsualWidth(title)) ||
  /^(?:[早遅中日夜準深明入半当宿]|明け|入り|early|late|day|night)$/i.test(withoutPictures(title));
