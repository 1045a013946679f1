import { fold } from '../../utils/searchText.js';
import { withoutPictures, withoutRemarks } from './plainTitle.js';

// As `fold` leaves them, since towns write ごみ and ゴミ, びん and ビン alike.
const WORDS = {
  nonBurnable:
    '(?:燃|も)(?:え|や[させ]|せ)ない|不燃|陶磁?器|せともの|(?:割|わ)れ(?:もの|物)|がらす(?!びん|瓶)|ごむ|皮?革|破砕|non.?(?:burnable|combustible)s?',
  landfill: '埋め?立て?|landfill',
  burnable:
    '(?:燃|も)(?:える|や(?:す|せる|して)|せる)|可燃|(?:普通|家庭|一般)ごみ|(?:burnable|combustible)s?',
  plasticBottles: 'ぺっと ?ぼとる|(?:pet|plastic) ?(?:bottles?|ぼとる)',
  plasticPackaging:
    'ぷら(?:すちっく|まーく)?|容器包装|びに(?:ーる)?|とれ[いー]|発泡すちろーる|plastics?(?: packaging)?',
  hazardous:
    '有害|危険|水銀|(?:乾|充電式?)?電池|蛍光[灯管]|電球|体温計|すぷれー缶|(?:かせっと|がす)*ぼんべ|らいたー|hazardous|batteries',
  cans: '缶|かん|金属|金物|あるみ|すちーる|鉄|なべ|やかん|cans|metals?',
  glassBottles: '(?:がらす)?(?:びん|瓶)|glass(?: bottles)?|bottles',
  cardboard: '(?:段|だん)ぼーる|cardboard',
  paper:
    '[古雑]?紙(?:ぱっく)?|牛乳ぱっく|新聞|雑誌|雑がみ|ちらし|みっくすぺーぱー|(?:news)?papers?|magazines',
  cloth: '古着|古?布(?!団)|衣[類服]|繊維|cloth(?:es|ing)?|textiles',
  gardenWaste: '(?:剪|せん)定枝?|草木?|枝葉?|落ち?葉|生ごみ|garden waste',
  bulky: '粗大|大型|家電|ふとん|布団|bulky',
};
const MENTIONS = Object.entries(WORDS).map(([type, words]) => ({ type, words: new RegExp(words) }));
const RECYCLABLES = '資源物?(?:[a-d1-4]\\b)?|りさいくる|廃品回収|recycl(?:ing|ables?)';

const GENERAL = `ごみ|${RECYCLABLES}|食用油|garbage|rubbish|trash|waste`;
const QUALIFIER =
  '空き?|あき|小[型物]|小さな|その他|使用済み?|廃|飲(?:料|食|み物)|食品|化粧品|家庭|[白茶無]色|[硬軟]質|製品?|容器?|包装|くず|集団|拠点|ぺっと|pet';
const FILLER = `[類物用等の日]|など|収集|回収|出し|collection|pick.?up|day|and|[\\s・、,/&+:と]`;
const ANY_KIND = new RegExp([...Object.values(WORDS), GENERAL].join('|'), 'g');
const ANY_FILLER = new RegExp(`${QUALIFIER}|${FILLER}`, 'g');
const ENDS_IN_GARBAGE = new RegExp(`(?:${GENERAL})(?:${FILLER}){0,6}$`);

// The type of the first thing that a category's name mentions.
export function garbageTypeOf(name) {
  const text = fold(name).replace(/^(ぺっと|pet)(?=$|[\s・、,])/, 'ぺっとぼとる');
  const found = MENTIONS.map(({ type, words }) => ({ type, at: text.search(words) }));
  const [first] = found.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at);
  return first?.type ?? (new RegExp(RECYCLABLES).test(text) ? 'recyclables' : 'other');
}

const HINT = /\s*(?:※.*|[(（]?(?:朝|午前)?[\d０-９]{1,2}[:：時][\d０-９分半]{0,3}(?:まで)?[)）]?)$/;

// Without its emoji, its hour or its footnote.
export const plainCategory = (title) => withoutPictures(title).replace(HINT, '') || title;

// True of びん・缶の収集日, but not of 缶詰を買う or ごみ拾い.
export function namesGarbage(name) {
  const text = fold(withoutRemarks(plainCategory(name)));
  const others = text.replace(ANY_KIND, '');
  return others !== text && (ENDS_IN_GARBAGE.test(text) || others.replace(ANY_FILLER, '') === '');
}

const NO_COLLECTION =
  /[\s(（【[:：※はの-]{0,6}(?:(?:収集|回収)[はのを]?)?(?:なし|無し|お?休み|休止|中止|休(?!日)|ありません|しません|no collection|no pick.?up|cancell?ed)(?:です|日)?[\s)）】\]:：。-]*/i;

// For a title that calls a collection off: the category that it names, or '' for all. Else null.
export function calledOffBy(title) {
  if (!NO_COLLECTION.test(title) || /[雨荒]天(?!のため)|場合/.test(title)) return null;
  const rest = title.replace(NO_COLLECTION, '');
  if (namesGarbage(rest)) return garbageTypeOf(rest) === 'other' ? '' : rest;
  return /収集|回収|collection/i.test(title) ? '' : null;
}

const JOINER = /(\s*[・、,，/／&＆+＋･]\s*| and |[\s\u3000]+(?=[^\0-\x7F]))(?![^(（]*[)）])/;

// True of a part that could be a title by itself, unlike the second of 燃やす ごみ.
export const namesCategory = (part) =>
  !/^(ごみ|ゴミ|容器包装|[(（])/.test(part) && (namesGarbage(part) || /^(ペット|pet)$/i.test(part));

// The `parts` of a title that joins several categories, and the `joiner` between them.
export function joinedCategories(title) {
  const pieces = title.split(JOINER);
  const parts = pieces.filter((_, index) => index % 2 === 0);
  return parts.every(namesCategory) ? { parts, joiner: pieces[1] } : { parts: [title] };
}
