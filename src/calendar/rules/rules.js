import { isOver } from '../schedule/recurrence.js';
import { GARBAGE_TYPES } from './garbageTypes.js';

export const rulesOfKind = ({ rules }, kind) => rules.all().filter((rule) => rule.kind === kind);

export const rulesInForce = (data, kind, today) =>
  rulesOfKind(data, kind).filter(({ schedule }) => !isOver(schedule, today));

export function ruleLook({ kind, garbageType, mark, colour, rota }) {
  if (kind === 'garbage') return { icon: GARBAGE_TYPES[garbageType].icon, colour };
  if (rota) return { icon: 'people', colour };
  return mark ? { mark, colour } : { icon: 'briefcase', colour };
}

// An empty label stands for the type's own name, so it follows the language.
export function ruleLabel({ label, kind, garbageType, mark }, t) {
  if (label) return label;
  if (kind === 'garbage') return t(`items.garbage.${garbageType}`);
  return mark ? `${t('items.duty')} ${mark}` : t('items.duty');
}
