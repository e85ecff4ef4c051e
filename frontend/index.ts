import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { initializeApp } from './src/initializeApp';
import { startCrashReports } from './src/services/device/crashReports';
import { createDeviceServices } from './src/services/device/createDeviceServices';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the origin of the server when the app is bundled');
}

void initializeApp(createDeviceServices(apiUrl.replace(/\/$/, '')));
registerRootComponent(App);
