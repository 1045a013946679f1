import { giveTurn, swapTurns } from '../../../src/services/rota/handovers.js';
import { skipOccurrence } from '../../../src/services/schedule/occurrences.js';
import { app, create, id, itemOn, january, startEditing } from '../../support/rotaEditing.js';

beforeEach(startEditing);

test('a swap is fair even when a day before it is skipped, and can be undone', () => {
  create();
  const { undo } = swapTurns(app, id, '2027-01-11', '2027-01-14');
  expect(january()).toBe('ACBABCA');
  const skip = skipOccurrence(app, itemOn('2027-01-07'));
  expect(january()).toBe('ACBABC');
  skip.undo();
  undo();
  expect(january()).toBe('ABCABCA');
});

test('a whole week is given to someone else, and given back', () => {
  const { rule } = create({ changes: 'week' });
  giveTurn(app, id, '2027-01-14', ' Z ');
  expect(january()).toBe('AAZZCCAA');
  expect(giveTurn(app, id, '2027-01-14', ' ').errors).toHaveProperty('name');
  giveTurn(app, id, '2027-01-11', 'B');
  expect(app.store.data().rules.get(id)).toEqual(rule);
});
