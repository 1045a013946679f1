import { ruleLabel, ruleLook, rulesInForce } from '../rules/rules.js';
import { ruleKind } from './rule.js';

// The one screen lists duty too.
function caption(data, { today, t }) {
  const counts = ['garbage', 'duty'].map((kind) => {
    const number = rulesInForce(data, kind, today).length;
    return number > 0 && t(`menu.${kind}`, { number });
  });
  return counts.some(Boolean) ? counts : [t('menu.noRules')];
}

export const garbage = {
  ...ruleKind('garbage'),
  label: 'items.kinds.garbage',
  look: { icon: 'flame', colour: 'orange' },
  marker: ({ record }, { t }) => ({
    ...ruleLook(record),
    words: ruleLabel(record, t),
    shorter: t(`items.garbageShort.${record.garbageType}`),
    style: 'quiet',
  }),
  home: { label: 'rule.title', href: '/rule', caption },
};
