import {
  app,
  create,
  itemOn,
  january,
  namesIn,
  setToday,
  startEditing,
} from '../../support/rotaEditing.js';

beforeEach(startEditing);

test.each([
  ['occurrence', 'BCABCAB'],
  ['week', 'BBCCAABB'],
  ['month', 'BBBBBBBB'],
])('a rota that changes each %s starts with the chosen name', (changes, names) => {
  create({ changes, next: 'B' });
  expect([namesIn('2026-01-01', '2026-12-31'), january()]).toEqual(['', names]);
});

test('the chosen name takes the next turn when this week has no day left', () => {
  setToday('2027-01-08');
  create({ changes: 'week', next: 'C' });
  expect(itemOn('2027-01-11').turn.name).toBe('C');
});

test.each([
  ['A', 'rota.errors.tooFew'],
  ['A B A', 'rota.errors.twice'],
  [`A ${'b'.repeat(21)}`, 'rota.errors.tooLong'],
  [Array.from({ length: 61 }, (_, index) => `N${index}`).join(), 'rota.errors.tooMany'],
])('the names %# are refused beside their field', (names, key) => {
  expect(create({ names }).errors).toMatchObject({ names: { key } });
  expect(app.store.data().rules.size).toBe(0);
});
