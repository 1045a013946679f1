// In a browser, Month does not wait for the other screens. The router's own lazy routes would be
// blank while they load, and could never recover from a failed fetch.

import { laterScreen } from './components/shell/laterScreen.web.js';

const first = require.context('../app', false, /\.js$/);
const inFolders = require.context('../app', true, /^\.\/.+\/.+\.js$/, 'lazy');

const laterFiles = inFolders.keys();
const later = new Map(laterFiles.map((file) => [file, laterScreen(() => inFolders(file))]));

export const routes = Object.assign(
  (file) => (later.has(file) ? { default: later.get(file).Screen } : first(file)),
  { keys: () => [...first.keys(), ...laterFiles] },
);

// Once the first screen is painted. They then open at once, also offline with no service worker.
export function fetchLaterScreens() {
  requestAnimationFrame(() => setTimeout(() => later.forEach((screen) => screen.load())));
}
