import { ruleLabel } from '../../../calendar/rules/rules.js';
import { garbageTypeOf } from '../../../formats/titles/garbageNames.js';
import { importedId, nameKey } from '../../../formats/titles/names.js';
import { translatorFor } from '../../../i18n/index.js';
import { sortedBy } from '../../../utils/collections.js';

// Format 1 had only the second of these.
const familyOf = (type) => (type === 'nonBurnable' ? 'landfill' : type);

const isNamedAfter = (rule, { name }) =>
  ['en', 'ja'].some((language) => nameKey(ruleLabel(rule, translatorFor(language))) === name);

// The rule that an import made of this title, or else one of the same name. A rota is never one,
// as a day more or less would shift its turns.
export function ruleOfGroup(group, rules, { imports }) {
  const ids = imports
    .all()
    .flatMap((each) => each.rules.filter(({ key }) => key === group.name).map(({ id }) => id));
  const running = sortedBy(
    rules.filter(({ rota }) => !rota),
    ({ schedule }) => schedule.last !== null,
  );
  return (
    running.find(({ id, kind }) => ids.includes(id) || id === importedId(kind, group.name)) ??
    running.find((rule) => isNamedAfter(rule, group))
  );
}

// The user's "Burnable" is the town's 燃やすごみ. Other kinds differ from town to town, so there
// only a rule without a name of its own, or one from the edition before, is the same thing.
export function ruleOfSameType(group, rules, { data, groups, replaced }) {
  const typeOf = ({ title }) => familyOf(garbageTypeOf(title));
  const type = typeOf(group);
  const others = groups.filter((other) => other !== group && other.role === 'garbage');
  if (type === 'other' || others.some((other) => typeOf(other) === type)) return undefined;
  return sortedBy(rules, ({ schedule }) => schedule.last !== null).find(
    (rule) =>
      familyOf(rule.garbageType) === type &&
      (rule.label === '' ||
        type === 'burnable' ||
        replaced?.rules.some(({ id }) => id === rule.id)) &&
      !others.some((other) => ruleOfGroup(other, [rule], data)),
  );
}
