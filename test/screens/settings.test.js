import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp.js';

afterEach(() => jest.restoreAllMocks());

test('without a feed, Settings offers no refresh, and it tells of records set aside', async () => {
  await renderApp('/settings', { setAside: [{ id: 'a', kind: 'todos', key: '1', text: '{' }] });
  expect(screen.getByText('Built into the app')).toBeVisible();
  expect(screen.queryByText('Refresh holiday data')).toBeNull();
  expect(screen.getByText(/^One record could not be read/)).toBeVisible();
});

test('a screen that crashes is reported, and leads back to the calendar', async () => {
  const fault = new Error('cannot draw');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(require('../../src/calendar/companyBreaks.js'), 'companyBreaksIn')
    .mockImplementation(() => {
      throw fault;
    });
  const app = await renderApp('/settings');
  fireEvent.press(screen.getByText('Company holidays'));
  expect(await screen.findByText('Something went wrong')).toBeVisible();
  expect(app.device.errorReporter.sent).toEqual([fault]);

  fireEvent.press(screen.getByText('Go to the calendar'));
  expect(await screen.findByTestId('day-2027-01-07')).toBeVisible();
});
