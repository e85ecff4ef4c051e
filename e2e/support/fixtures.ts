import { test as baseTest, expect, type APIRequestContext, type BrowserContext, type Page } from '@playwright/test';

import { WEB_URL } from './environment';
import type { Member, MemberFields } from './member';
import { startServer, type Server } from './server';

type Credentials = Omit<Member, 'api'>;

interface TestFixtures {
  /** Calls the API without a session, and throws unless the response is a success. */
  api: APIRequestContext;
  createMember(fields?: MemberFields): Promise<Member>;
  /** Loads the dev seed and returns its test logins. Call it before creating any other member. */
  loadSeed(): Promise<{ freeMember: Member; upgradedMember: Member; moderator: Member }>;
  /**
   * Opens the app on a device of its own, signed in as `member` if one is given. A reload restarts the app.
   * `preparePage` runs before the first load.
   */
  openApp(member?: Member, preparePage?: (page: Page) => Promise<unknown>): Promise<Page>;
  /** Opens the app and waits for its socket. A banner or a call that precedes the connection is not shown. */
  openConnectedApp(member: Member): Promise<Page>;
  advanceClock(seconds: number): Promise<void>;
  connectMember(credentials: Credentials): Promise<Member>;
}

interface WorkerFixtures {
  /** Environment variables for the server. A file that sets them gets a worker of its own. */
  serverSettings: Record<string, string>;
  server: Server;
}

/** Runs in the browser. It stores the token on the first load only, so that a sign-out persists across a reload. */
function storeSessionToken({ origin, token }: { origin: string; token: string }): void {
  const isAppWindow = window === window.top && location.origin === origin;
  if (!isAppWindow || sessionStorage.getItem('isTokenSupplied')) return;
  sessionStorage.setItem('isTokenSupplied', 'true');
  sessionStorage.setItem('sessionToken', token);
}

/** Each worker has its own server, and each test starts with no members and the system time. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { option: true, scope: 'worker' }],

  server: [
    async ({ serverSettings }, use, { parallelIndex }) => {
      const server = await startServer(parallelIndex, serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 150_000 },
  ],

  api: [
    async ({ playwright, server }, use) => {
      const api = await playwright.request.newContext({ baseURL: server.url, failOnStatusCode: true });
      await api.post('/dev/reset', { data: {} });
      await use(api);
      await api.dispose();
    },
    { auto: true },
  ],

  connectMember: async ({ playwright, server }, use) => {
    const contexts: APIRequestContext[] = [];
    await use(async (credentials) => {
      const extraHTTPHeaders = { Authorization: `Bearer ${credentials.token}` };
      const api = await playwright.request.newContext({
        baseURL: server.url,
        failOnStatusCode: true,
        extraHTTPHeaders,
      });
      contexts.push(api);
      return { ...credentials, api };
    });
    await Promise.all(contexts.map((context) => context.dispose()));
  },

  createMember: async ({ api, connectMember }, use) => {
    await use(async (fields = {}) => connectMember(await (await api.post('/dev/members', { data: fields })).json()));
  },

  loadSeed: async ({ api, connectMember }, use) => {
    async function signIn({ userId }: { userId: string }): Promise<Member> {
      return connectMember(await (await api.post('/dev/sessions', { data: { userId } })).json());
    }
    await use(async () => {
      await api.post('/dev/reset', { data: { isSeeded: true }, timeout: 120_000 });
      const { items } = await (await api.get('/dev/logins')).json();
      return {
        freeMember: await signIn(items[0]),
        upgradedMember: await signIn(items[1]),
        moderator: await signIn(items[2]),
      };
    });
  },

  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (member, preparePage) => {
      const origins = [{ origin: WEB_URL, localStorage: [{ name: 'apiUrl', value: server.url }] }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      if (member) await page.addInitScript(storeSessionToken, { origin: WEB_URL, token: member.token });
      await preparePage?.(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  openConnectedApp: async ({ openApp }, use) => {
    await use(async (member) => {
      let isConnected = false;
      const page = await openApp(member, async (newPage) => {
        // The app registers its push token once its socket is authenticated.
        newPage.on('response', (response) => (isConnected ||= response.url().endsWith('/me/push-token')));
      });
      await expect.poll(() => isConnected, 'the app has authenticated its socket').toBe(true);
      return page;
    });
  },

  advanceClock: async ({ api }, use) => {
    await use(async (seconds) => {
      await api.post('/dev/clock', { data: { seconds } });
    });
  },
});

export { expect };
