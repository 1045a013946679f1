import { fireEvent, screen } from 'expo-router/testing-library';
import { aRule } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';

test('tapping a day selects it, with a haptic tick, and fills the panel', async () => {
  const hapticTick = jest.fn();
  await renderApp('/', { rules: [aRule()] }, { hapticTick });
  fireEvent.press(screen.getByLabelText('Monday, January 11, 2027, Coming of Age Day, Burnable'));

  expect(screen.getByTestId('day-2027-01-11')).toBeSelected();
  expect(await screen.findByText('Monday, January 11')).toBeVisible();
  expect(hapticTick).toHaveBeenCalledTimes(1);
});
