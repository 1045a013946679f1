import { ruleKind } from './rule.js';

export const garbage = {
  ...ruleKind('garbage'),
  label: 'items.kinds.garbage',
  look: { icon: 'trash-bin', colour: 'orange' },
};
