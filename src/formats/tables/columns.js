import { groupInto, sortedBy } from '../../utils/collections.js';
import { inUsualWidth } from '../../utils/typedText.js';
import { oneLine } from '../plainText.js';
import { kindOfCell } from './cells.js';

export const HEADER_WITHIN_ROWS = 30;
const SAMPLED_ROWS = 60;

// The first that fits a heading is its meaning. The cells below it have the last word.
const MEANINGS = Object.entries({
  money: /^お?(出金|入金|支払|預か?り|引き?出|預け?入)|残高|^(支出|収入|debit|credit|balance)/,
  ignored:
    /(更新|確認|作成|登録|公開|発行|予備|適用開始|入社|生)(年月)?日時?$|コード|[緯経]度|場所|会場|(日数|回数|合計|計)$|^(last.?)?(updated|created|modified)|^(no|id|#|location|private|priority|sensitivity|show time as)\.?$|reminder|url$|^pdf|アラーム|all.?day|終日/,
  year: /^(年度?|西暦|year)$/,
  month: /^(月|month)$/,
  day: /^(日|day)$/,
  weekday: /^(曜日?|weekday|day of (the )?week)$/,
  end: /終了(年月)?日?[時付]?$|^(最終日|末日|終わり|まで|至|ends?(.?(date|at|on))?|last day|to|until)$/,
  date: /(日付|月日|期間|期日|日にち|日程|日時|開始日?)$|^((収集|回収|実施|開催|勤務|出勤|休業)日|初日|から|自|(\w+.?)?date|starts?(.?(at|on))?|first day|from)$/,
  note: /備考|メモ|注意|特記|説明|詳細|持ち物|出し方|^(notes?|remarks?|description|details?|comments?)$/,
  person: /氏名|担当|職員|社員名|スタッフ|従業員|当番者|^(staff|employee|person|who)/,
  block: /^(丁目|番地|街区)/,
  kind: /(区分|種別|種類|分類|品目)名?$|^(type|kind|category|categories)$/,
  area: /地区|地域|地名|町丁|住所|区域|校下|自治会|町会|コース|エリア|大字|事業所|拠点|[市区町村]名?$|area|district|ward|zone|town|address/,
  title:
    /(名|名称|名前|内容|タイトル|行事|予定|勤務|シフト|摘要|項目)等?$|^(\w+.?)?(name|title)$|^(ごみ|ゴミ|分別|subject|event|shift|summary|holiday)$/,
});

function meaningOf(cell) {
  const heading = inUsualWidth(oneLine(cell))
    .toLowerCase()
    .replace(/^.*\((自|至|開始|終了|から|まで)\)$/, '$1')
    .replace(/\(.*\)$|[:*]$|(?<![a-z]) /g, '')
    .trim();
  return MEANINGS.find(([, words]) => words.test(heading))?.[0];
}

const filledCount = ({ cells }) => cells.filter(Boolean).length;
const TELLING = ['date', 'year', 'weekday', 'title', 'kind'];

// The fullest row of words near the top. Only a stray line, such as the day of issue, may hold a
// date above it.
function findHeader(top) {
  const kindsOf = ({ cells }) => cells.map(kindOfCell);
  const holdsDates = (row) => kindsOf(row).some((kind) => ['date', 'days'].includes(kind));
  const isNamed = ({ cells }) =>
    cells.some((cell) => TELLING.includes(meaningOf(cell))) || /^,*月,日,/.test(cells.join());
  const isWords = ({ cells }) =>
    cells.every(
      (cell, index) =>
        ['text', 'blank'].includes(kindOfCell(cell)) || (index === 0 && cell === '日'),
    );
  const candidates = top.filter((row, index) => {
    const rivals = top.slice(0, index).filter(holdsDates);
    const leads = rivals.every((rival) => filledCount(rival) < filledCount(row));
    return !holdsDates(row) && (isNamed(row) ? leads || rivals.length < 3 : leads && isWords(row));
  });
  return sortedBy(candidates, (row) => -filledCount(row))[0];
}

function kindOfColumn(cells) {
  const byKind = groupInto(cells, kindOfCell);
  const shareOf = (...kinds) =>
    kinds.reduce((sum, kind) => sum + (byKind.get(kind)?.length ?? 0), 0) / cells.length;
  if (cells.length === 0) return 'blank';
  // A roster's 日 is a day shift, so a few other words make a column text.
  if (shareOf('weekday') > 0.9) return 'weekday';
  if (shareOf('date') >= 0.5) return 'date';
  if (shareOf('days') > 0 && shareOf('days', 'weekday', 'date') >= 0.5) return 'days';
  return ['month', 'time', 'number', 'other'].find((kind) => shareOf(kind) > 0.5) ?? 'text';
}

// Gives the `headerLine`, or 0, the `body` rows, and for each of the `columns` its `index`,
// `heading`, the heading's `meaning`, a `sample` of its cells, and the `kind` of most of them.
export async function describeTable(rows, progress) {
  const wide = rows.filter((row) => filledCount(row) > 1);
  const top = wide.slice(0, HEADER_WITHIN_ROWS);
  await progress.each(
    top.flatMap(({ cells }) => cells),
    kindOfCell,
  );
  const header = findHeader(top);
  // Below a heading that spans several columns, a second row names each.
  const next = header && wide[wide.indexOf(header) + 1];
  const isSecond =
    next?.cells[0] === '' && next.cells.every((cell) => !cell || kindOfCell(cell) === 'text');
  const lower = isSecond ? next : header;
  const headerLine = lower?.line ?? 0;
  const repeated = header?.cells.join();
  const body = wide.filter(({ line, cells }) => line > headerLine && cells.join() !== repeated);

  const byColumn = header?.cells.map(() => []) ?? [];
  await progress.each(body, ({ cells }) =>
    cells.forEach((cell, index) => cell && (byColumn[index] ??= []).push(cell)),
  );
  const columns = [];
  for (const [index, cells = []] of Array.from(byColumn).entries()) {
    const step = Math.ceil(cells.length / SAMPLED_ROWS);
    const sample = cells.filter((cell, at) => at % step === 0 && kindOfCell(cell) !== 'blank');
    const heading = oneLine(lower?.cells[index] || header?.cells[index] || '');
    const kind = kindOfColumn(sample);
    const variety = new Set(cells).size;
    columns.push({
      index,
      heading,
      meaning: meaningOf(heading),
      sample,
      kind,
      variety,
      filledCount: cells.length,
    });
    await progress.advance(0);
  }
  return { headerLine, body, columns };
}

export const mostly = ({ sample }, test) =>
  sample.length > 0 && 2 * sample.filter((cell) => test(oneLine(cell))).length >= sample.length;
