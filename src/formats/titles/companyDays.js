import { inUsualWidth } from '../../utils/typedText.js';
import { withoutPictures, withoutRemarks } from './plainTitle.js';

const SEASON =
  '(?:会社|全社|一斉|指定|所定|法定外?|特別|臨時|計画|[春夏秋冬][季期]|年末・?年始|年末|年始|正月|お?盆|GW|ゴールデンウ[ィイ]ーク|創[立業](?:記念)?)';
const HOLIDAY = new RegExp(
  `^(?:${SEASON}{1,2}の?(?:休(?:日|暇|業日?|み)|[連年]休)|休業日?|休日|定休日|年末・?年始|創[立業]記念日)$|自設定|self-set|company holiday|(?:year-end|obon) (?:holiday|break|closure)|(?:office|plant|factory) (?:closed|closure|shutdown)`,
  'i',
);
const ONE_BREAK =
  /^[^・、\n]{0,12}(?:[夏冬][季期]|年末・?年始|お盆|GW|ゴールデンウ[ィイ]ーク)[^・、及お\n]{0,8}(?:お知らせ|案内|について)/m;
const WORK =
  /出勤|出社日|稼[働動]日?$|営業(?:日|開始)|通常(?:営業|勤務)|仕事(?:始|納)め|work(?:ing )?day/i;
const BUSINESS =
  /締め?切|〆切|期限|提出|申請|申し?込|施行|適用|発効|奨励|推奨|再開|初出|挨拶|支給|出荷|受注|受付|reopen|resume|deadline|\bdue\b|\bby$/i;
const GATHERING =
  /(?:[式会祭]|式典|会議|研修|訓練|健診|健康診断|棚卸し?|旅行|参観日?|遠足|給料日|meeting|party|training)$/i;

const plain = (title) => inUsualWidth(withoutRemarks(withoutPictures(title)));

export const namesHoliday = (title) => HOLIDAY.test(plain(title));

export const namesWork = (title) => WORK.test(title);

// What a list of holidays mentions beside them: a deadline, the last shipment, the reopening.
export const namesBusiness = (title) => BUSINESS.test(title);

export const announcesOneBreak = (heading) => ONE_BREAK.test(heading);

export const namesGathering = (title) => GATHERING.test(plain(title));
