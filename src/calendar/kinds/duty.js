import { ruleKind } from './rule.js';

export const duty = {
  ...ruleKind('duty'),
  label: 'items.duty',
  look: { icon: 'briefcase', colour: 'ink' },
};
