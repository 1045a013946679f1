import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeScheduler } from '../fakes/scheduler.js';
import { renderApp } from '../support/renderApp.js';

test('a tap that comes before any screen opens its day, with Month beneath', async () => {
  const scheduler = createFakeScheduler();
  scheduler.tap({ id: 'reminder-2027-01-07T11:00', date: '2027-01-08' });
  await renderApp('/', {}, { scheduler });
  expect(screen).toHavePathname('/day/2027-01-08');

  fireEvent.press(screen.getByLabelText('Back'));
  expect(screen).toHavePathname('/');
});
