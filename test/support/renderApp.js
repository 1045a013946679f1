import { renderRouter, screen } from 'expo-router/testing-library';
import { AppFrame } from '../../src/components/shell/AppFrame.js';
import { changesOf } from './records.js';
import { startTestApp } from './testApp.js';

// Renders the real routes on fakes, on Thursday 7 January 2027.
export async function renderApp(initialUrl, contents = {}, deviceParts = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00+09:00') });
  const app = await startTestApp(deviceParts);
  app.store.commit(changesOf(contents));
  await jest.advanceTimersByTimeAsync(1000);
  const wrapper = ({ children }) => <AppFrame app={app}>{children}</AppFrame>;
  renderRouter('./app', { initialUrl, wrapper });
  await screen.findAllByRole('button');
  return app;
}
