import { markedName } from '../marker.js';
import { ruleKind } from './rule.js';

export const duty = {
  ...ruleKind('duty'),
  label: 'items.duty',
  look: { icon: 'briefcase', colour: 'ink' },
  marker: ({ record: { mark, label, colour } }, { t }) => ({
    ...markedName(mark, label || mark || t('items.duty')),
    colour,
    style: 'tinted',
  }),
};
