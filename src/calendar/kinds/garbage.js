import { ruleLabel, ruleLook } from '../rules.js';
import { ruleKind } from './rule.js';

export const garbage = {
  ...ruleKind('garbage'),
  label: 'items.kinds.garbage',
  look: { icon: 'dustbin', colour: 'orange' },
  marker: ({ record }, { t }) => ({
    ...ruleLook(record),
    words: ruleLabel(record, t),
    shorter: t(`items.garbageShort.${record.garbageType}`),
    style: 'quiet',
  }),
};
