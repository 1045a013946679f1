import { act, renderRouter } from 'expo-router/testing-library';
import { AppFrame } from '../../src/components/shell/AppFrame.js';
import { changesOf } from './records.js';
import { startTestApp } from './testApp.js';

// Lets a second pass, and with it whatever a screen loads or defers.
export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

// Renders the real routes on fakes, on Thursday 7 January 2027.
export async function renderApp(initialUrl, contents, deviceParts) {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });
  const app = await startTestApp(deviceParts);
  if (contents) app.store.commit(changesOf(contents));
  const wrapper = ({ children }) => <AppFrame app={app}>{children}</AppFrame>;
  renderRouter('./app', { initialUrl, wrapper });
  await settle();
  return app;
}
