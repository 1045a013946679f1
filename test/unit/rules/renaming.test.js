import { scheduleOf } from '../../../src/calendar/schedule/recurrence.js';
import { saveRule } from '../../../src/services/rules/rules.js';
import { aRule, weekly } from '../../support/records.js';
import { app, edited, given, ID, itemsIn, nov, startEditing } from '../../support/ruleEditing.js';

beforeEach(startEditing);

describe('Burnable becomes Cans', () => {
  const types = () => itemsIn(nov(5), nov(16)).map(({ record }) => record.garbageType);
  const toCans = (fields) => saveRule(app, { ...edited(fields), garbageType: 'cans' });
  beforeEach(() => {
    given(aRule, scheduleOf([weekly(1, 4)]));
  });

  test('from today, and the past stays Burnable', () => {
    const { rule, undo } = toCans({});
    expect(types()).toEqual(['burnable', 'burnable', 'cans', 'cans']);
    expect(rule.id).toBe(ID);
    undo();
    expect(app.store.data().rules.all()).toMatchObject([{ id: ID, garbageType: 'burnable' }]);
  });

  test('for all dates, as one rule', () => {
    toCans({ scope: 'allDates' });
    expect(app.store.data().rules.all()).toMatchObject([{ id: ID, garbageType: 'cans' }]);
  });
});
