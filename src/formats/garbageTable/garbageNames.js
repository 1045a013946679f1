import { fold } from '../../utils/searchText.js';

// As `fold` leaves them, since towns write ごみ and ゴミ, びん and ビン alike.
const WORDS = {
  landfill:
    '燃えない|燃や[させ]ない|も(?:え|や[させ])ない|不燃|埋め?立て?|陶器|われもの|non-?burnables?|landfill',
  burnable: '燃える|燃や(?:す|せる|して)|もえる|もや(?:す|せる)|可燃|普通ごみ|家庭ごみ|burnables?',
  plasticBottles: 'ぺっとぼとる|(?:pet|plastic) ?(?:bottles?|ぼとる)',
  plasticPackaging: 'ぷら(?:すちっく)?|容器包装|plastics?(?: packaging)?',
  hazardous: '有害|危険|乾?電池|蛍光[灯管]|すぷれー缶|らいたー|hazardous',
  cans: '缶|かん|金属|金物|cans|metals?',
  glassBottles: 'びん|瓶|がらす|glass(?: bottles)?',
  cardboard: '(?:段|だん)ぼーる|cardboard',
  paper: '[古雑]?紙(?:ぱっく)?|新聞|雑誌|雑がみ|(?:news)?paper',
  cloth: '古着|古?布|衣類|繊維|cloth(?:es|ing)?',
  gardenWaste: '剪定枝?|草木?|枝|落ち?葉|生ごみ|garden waste',
  bulky: '粗大|大型|家電|bulky',
};
const MENTIONS = Object.entries(WORDS).map(([type, words]) => ({ type, words: new RegExp(words) }));

const GENERAL = 'ごみ|資源物?|garbage|trash|waste|recycl(?:ing|ables?)';
const FILLER = '空き?|あき|小型|製|類|物|の|収集|回収|出し|日|collection|day|and|[\\s・、,/&]';
const ANY_KIND = new RegExp([...Object.values(WORDS), GENERAL].join('|'), 'g');
const ONLY_FILLER = new RegExp(`^(?:${FILLER}){0,30}$`);
const ENDS_IN_GARBAGE = new RegExp(`(?:${GENERAL})(?:${FILLER}){0,6}$`);

// The type of the first thing that a category's name mentions.
export function garbageTypeOf(name) {
  const text = fold(name);
  const found = MENTIONS.map(({ type, words }) => ({ type, at: text.search(words) }));
  return found.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at)[0]?.type ?? 'other';
}

// True of びん・缶の収集日, but not of 缶詰を買う or ごみ拾い.
export function namesGarbage(name) {
  const text = fold(name).replace(/[(【[][^)】\]]{0,40}[)】\]]/g, '');
  const others = text.replace(ANY_KIND, '');
  return ENDS_IN_GARBAGE.test(text) || (others !== text && ONLY_FILLER.test(others));
}
