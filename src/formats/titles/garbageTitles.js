import { groupInto } from '../../utils/collections.js';
import { daysCoveredBy } from '../schedules/fileSchedule.js';
import { calledOffBy, joinedCategories, plainCategory } from './garbageNames.js';
import { nameKey } from './names.js';
import { withoutRemarks } from './plainTitle.js';

const ABOUT_THE_DAY = /[(（【[][^)）】\]]*(振替|臨時|特別|変更|年[末始]|最終|[祝休]日|雨天|まで)/;

// 可燃ごみ（振替） is still 可燃ごみ, but 資源（びん） is not 資源（缶）.
const categoryIn = (title) =>
  plainCategory(ABOUT_THE_DAY.test(title) ? withoutRemarks(title) : title);

// Gives a function from a title to its categories. Parts that always come together stay one, so
// a title is split only where a part also comes without the rest, here or in `knownNames`.
export function categorySplitter(titles, knownNames) {
  const partsOf = (title) => joinedCategories(categoryIn(title));
  const combinations = [...titles, ...knownNames].map((title) =>
    partsOf(title).parts.map(nameKey).sort(),
  );
  const companions = new Map();
  for (const keys of combinations) {
    for (const key of keys)
      companions.set(key, (companions.get(key) ?? new Set()).add(keys.join()));
  }
  return (title) => {
    const { parts, joiner } = partsOf(title);
    const together = [
      ...groupInto(parts, (part) => [...companions.get(nameKey(part))].join('\n')).values(),
    ];
    return together.length === 1 ? [categoryIn(title)] : together.map((each) => each.join(joiner));
  };
}

// The names under which a title's categories may be stored: whole, and one by one.
export const categoriesIn = (title) =>
  [title, ...joinedCategories(title).parts].map((each) => nameKey(categoryIn(each)));

// None for a title that calls off every collection.
export function categoriesCalledOff(title) {
  const category = calledOffBy(title);
  return category ? categoriesIn(category) : [];
}

// Gives a function from a category's name to the days on which `notices` call it off:
// `{ named, general }`. A general one stops only what repeats.
export function daysCalledOff(notices, today) {
  const read = notices.map((entry) => ({
    names: categoriesCalledOff(entry.title),
    days: daysCoveredBy(entry, today),
  }));
  const daysOf = (test) => read.filter(test).flatMap(({ days }) => days);
  return (name) => ({
    named: daysOf(({ names }) => names.includes(name)),
    general: daysOf(({ names }) => names.length === 0),
  });
}
