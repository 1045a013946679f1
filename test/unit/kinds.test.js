import { agenda, agendaSources } from '../../src/calendar/agenda.js';
import { itemLook } from '../../src/calendar/items.js';
import { KINDS, kindsWith } from '../../src/calendar/kinds/index.js';
import { translatorFor } from '../../src/i18n/index.js';
import { SETTINGS } from '../../src/store/schemas/index.js';
import { dataOf } from '../support/records.js';
import { ROUTE_RECORDS } from '../support/routes.js';

const t = translatorFor('en');
const aFunction = expect.any(Function);
const aString = expect.any(String);

const ALWAYS = {
  label: aString,
  look: expect.objectContaining({ colour: aString }),
  lookOf: aFunction,
  title: aFunction,
  details: aFunction,
  link: aFunction,
};

const UNLESS_NULL = {
  reads: { tables: expect.any(Array), settings: expect.any(Array) },
  itemsIn: aFunction,
  marker: aFunction,
  widgetName: aFunction,
  series: expect.objectContaining({ table: aString, wording: aFunction }),
  reminder: expect.objectContaining({ name: aFunction }),
  search: expect.objectContaining({ entries: aFunction }),
  exported: expect.objectContaining({ items: aFunction }),
  home: expect.objectContaining({ label: aString, href: aString, caption: aFunction }),
};

test.each(Object.entries(KINDS))('%s has every field of a kind, and no other', (_, kind) => {
  const optional = Object.entries(UNLESS_NULL).map(([field, shape]) => [
    field,
    kind[field] === null ? null : shape,
  ]);
  expect(kind).toStrictEqual({ ...ALWAYS, ...Object.fromEntries(optional) });
  expect(t(kind.label)).not.toBe(kind.label);
  expect(kind.reads === null).toBe(kind.itemsIn === null);
});

test.each(kindsWith('reminder'))('%s says when it rings', (name) => {
  const { reminder } = KINDS[name];
  if (reminder.setting) expect(SETTINGS).toHaveProperty(reminder.setting);
  else expect(reminder).toMatchObject({ notifyOf: aFunction, isWanted: aFunction });
});

// A screen would not follow a change to anything else.
test.each(kindsWith('itemsIn'))('%s reads only what it says it reads', (name) => {
  const { settings, ...tables } = dataOf(ROUTE_RECORDS);
  function namesReadBy(read) {
    const names = new Set();
    const watched = (target) =>
      new Proxy(target, { get: (_, key) => names.add(key) && target[key] });
    read(watched({ ...tables, settings: watched(settings) }));
    names.delete('settings');
    return [...names];
  }
  expect(namesReadBy((data) => agendaSources(data, [name]))).toEqual(
    expect.arrayContaining(namesReadBy((data) => agenda(data, '2027-01-01', '2027-01-31', [name]))),
  );
});

test('an item of no known kind is an error, and is not drawn as another', () => {
  expect(() => itemLook({ kind: 'medicine', record: {} })).toThrow('No kind is named medicine');
});
