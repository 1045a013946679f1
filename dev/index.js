import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDevice } from '../src/device/index.js';
import { createRoot } from '../src/Root.js';
import { createApp } from '../src/services/app.js';
import { syncReminders } from '../src/services/reminders/reminderSync.js';
import { answers } from './answers.js';
import { DevFrame } from './panel/DevFrame.js';
import { loadSampleHousehold } from './sampleHousehold.js';
import { withStandIns } from './standIns/index.js';

const app = createApp(withStandIns(createDevice()));

// Changing an answer is like coming back from the system's settings.
answers.subscribe(() => syncReminders(app));

// For the browser's console and the browser tests.
globalThis.dev = { app, answers, loadSampleHousehold: () => loadSampleHousehold(app) };

registerRootComponent(createRoot(app, DevFrame));
