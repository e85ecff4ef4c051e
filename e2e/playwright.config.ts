import { defineConfig } from '@playwright/test';
import which from 'which';

import { WEB_PORT, WEB_URL } from './support/environment';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
  // Two pages complete a call over loopback, with a synthetic camera and microphone.
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];

/** Returns undefined when there is none, in which case Playwright uses the browser that it installed. */
function findChromium(): string | undefined {
  const installedPaths = CHROMIUM_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return process.env.CHROMIUM_PATH ?? installedPaths[0];
}

const serveCommand = `serve ../frontend/dev/dist --single --no-clipboard --no-compression --no-port-switching --listen tcp://localhost:${WEB_PORT}`;

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: {
    command: process.env.E2E_REUSE_EXPORT ? serveCommand : `npm run export --prefix ../frontend/dev && ${serveCommand}`,
    url: WEB_URL,
    timeout: 600_000,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
