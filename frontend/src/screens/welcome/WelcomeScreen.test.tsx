import { screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import type { Provider, ProviderList } from '../../api/generated/schema';
import { clearSession, getToken } from '../../store/sessionStore';
import { handleSignInRedirect } from '../../store/signInStore';
import { createDeferred } from '../../test-utils/createDeferred';
import { createMe } from '../../test-utils/factories';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, restartApp, runAndSettle, setUpTestApp } from '../../test-utils/testApp';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn(), createURL: () => 'porchlight://sign-in' }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => `uuid-${Math.random()}`,
  getRandomValues: (array: Uint8Array) => array.map(() => Math.random() * 256),
  digestStringAsync: async (_algorithm: string, text: string) => `digest-of-${text}`,
}));

setUpTestApp();

const DISMISSAL: WebBrowserAuthSessionResult = { type: WebBrowserResultType.DISMISS };
const openBrowser = jest.mocked(openAuthSessionAsync);

beforeEach(() => {
  jest.mocked(useLinkingURL).mockReturnValue(null);
  openBrowser.mockResolvedValue(DISMISSAL);
  mockProviders(['apple', 'google', 'email']);
  mockRoute('get', '/me', () => createMe());
  mockRoute('post', '/auth/sessions', () => ({ token: 'new-token', hasProfile: true }));
});

function mockProviders(providers: Provider[]): void {
  mockRoute('get', '/auth/providers', () => ({ providers }));
}

function getOpenedUrls(): string[] {
  return openBrowser.mock.calls.map(([url]) => url);
}

/** Returns the redirect that responds to the newest authorization request with `query`. */
function buildRedirectUrl(query: string): string {
  const state = new URL(getOpenedUrls().at(-1) ?? '').searchParams.get('state');
  return `porchlight://sign-in?${query}&state=${state}`;
}

function mockRedirect(query: string): void {
  openBrowser.mockImplementation(async () => ({ type: 'success', url: buildRedirectUrl(query) }));
}

test('only the providers that the server offers are shown', async () => {
  mockProviders(['email']);

  await renderScreen(WelcomeScreen);

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Continue with email' })]);
});

test('the providers load while the previous session is cleared', async () => {
  const response = createDeferred<ProviderList>();
  mockRoute('get', '/auth/providers', () => response.promise);
  await renderScreen(WelcomeScreen);

  await runAndSettle(clearSession);
  await runAndSettle(() => response.resolve({ providers: ['email'] }));

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeEnabled();
});

test('a redirect with a code signs in', async () => {
  mockRedirect('code=abc');
  await renderScreen(WelcomeScreen);

  await press('Continue with Google');

  expect(getToken()).toBe('new-token');
});

test('the browser session is ephemeral', async () => {
  await renderScreen(WelcomeScreen);

  await press('Continue with Apple');

  expect(openBrowser.mock.calls[0]?.[2]).toEqual({ preferEphemeralSession: true });
});

test('a redirect with another state is ignored', async () => {
  openBrowser.mockResolvedValue({ type: 'success', url: 'porchlight://sign-in?code=abc&state=other' });
  await renderScreen(WelcomeScreen);

  await press('Continue with Google');

  expect(getToken()).toBeNull();
});

test('a cancelled sign-in shows no error', async () => {
  mockRedirect('error=access_denied');
  await renderScreen(WelcomeScreen);

  await press('Continue with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
});

test('a provider outage is explained', async () => {
  mockRedirect('error=temporarily_unavailable');
  await renderScreen(WelcomeScreen);

  await press('Continue with Google');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Google/);
});

test('a refused exchange is explained', async () => {
  mockRedirect('code=abc');
  mockRoute('post', '/auth/sessions', () => Promise.reject(createHttpError(422, 'invalid_authorization_code')));
  await renderScreen(WelcomeScreen);

  await press('Continue with email');

  expect(screen.getByRole('alert')).toHaveTextContent(/sign-in has expired/);
});

test('an email sign-in resumes with the same request after a restart', async () => {
  await renderScreen(WelcomeScreen);
  await press('Continue with email');
  screen.unmount();
  await restartApp();
  await renderScreen(WelcomeScreen);

  await press('Continue with email');

  const [firstUrl, secondUrl] = getOpenedUrls();
  expect(secondUrl).toBe(firstUrl);
});

test('a link that restarts the app completes the sign-in', async () => {
  await renderScreen(WelcomeScreen);
  await press('Continue with Google');
  screen.unmount();
  await restartApp();
  jest.mocked(useLinkingURL).mockReturnValue(buildRedirectUrl('code=abc'));

  await renderScreen(WelcomeScreen);

  expect(getToken()).toBe('new-token');
});

test('a redirect that arrives as a link and from the browser is exchanged once', async () => {
  const browserResult = createDeferred<WebBrowserAuthSessionResult>();
  openBrowser.mockReturnValue(browserResult.promise);
  const requests = mockRoute('post', '/auth/sessions', () => ({ token: 'new-token', hasProfile: true }));
  await renderScreen(WelcomeScreen);
  await press('Continue with Google');
  const url = buildRedirectUrl('code=abc');

  await runAndSettle(() => {
    void handleSignInRedirect(url);
    browserResult.resolve({ type: 'success', url });
  });

  expect(requests).toHaveLength(1);
});

test('an unreachable server offers a retry', async () => {
  mockRoute('get', '/auth/providers', () => Promise.reject(createHttpError(503, 'service_unavailable')));
  await renderScreen(WelcomeScreen);
  mockProviders(['email']);

  await press('Try again');

  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeEnabled();
});

test('sign-in is disabled while offline', async () => {
  await renderScreen(WelcomeScreen);

  await goOffline();

  expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
  expect(screen.getByRole('button', { name: 'Continue with email' })).toBeDisabled();
});
