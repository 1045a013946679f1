import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createDevice } from './src/device/index.js';
import { createRoot } from './src/Root.js';
import { createApp } from './src/services/app.js';

registerRootComponent(createRoot(createApp(createDevice())));
