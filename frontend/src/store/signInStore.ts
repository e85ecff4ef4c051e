import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { getErrorText } from '../api/errorText';
import type { Provider } from '../api/generated/schema';
import { createSession, getAuthorizationEndpoint } from '../api/signIn';
import { createMemberStore, waitForPersistence } from './memberStore';
import { completeSignIn } from './sessionStore';

const CLIENT_ID = 'porchlight';
const NATIVE_REDIRECT_URI = 'porchlight://sign-in';

export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google', email: 'email' };

interface SignInAttempt {
  provider: Provider;
  state: string;
  codeVerifier: string;
  codeChallenge: string;
}

interface SignInState {
  /** Persisted, because the system can end the app while the member is in the browser or their mail. */
  attempt: SignInAttempt | null;
  busyProvider: Provider | null;
  errorText: string | null;
}

export const useSignInStore = createMemberStore<SignInState>(
  { attempt: null, busyProvider: null, errorText: null },
  { name: 'signIn', partialize: ({ attempt }) => ({ attempt }) },
);

function createRequest(attempt: SignInAttempt | null): AuthRequest {
  const redirectUri = makeRedirectUri({ native: NATIVE_REDIRECT_URI });
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, state: attempt?.state });
  request.codeVerifier = attempt?.codeVerifier;
  request.codeChallenge = attempt?.codeChallenge;
  return request;
}

function getRefusalText(provider: Provider, error: string | undefined): string | null {
  if (error === 'access_denied') return null;
  if (error === 'temporarily_unavailable') {
    return `We can’t reach ${PROVIDER_NAMES[provider]} right now. Try again, or continue with email.`;
  }
  return `We couldn’t sign you in with ${PROVIDER_NAMES[provider]}. Please try again.`;
}

/** Finishes the pending attempt if `url` answers it. The same URL can arrive twice: from the browser and as a link. */
export async function handleSignInRedirect(url: string): Promise<void> {
  const { attempt } = useSignInStore.getState();
  if (attempt === null) return;
  const result = createRequest(attempt).parseReturnUrl(url);
  if (!('params' in result) || result.params.state !== attempt.state) return;

  const { code, error } = result.params;
  if (code === undefined) {
    useSignInStore.setState({ attempt: null, busyProvider: null, errorText: getRefusalText(attempt.provider, error) });
    return;
  }
  useSignInStore.setState({ attempt: null, busyProvider: attempt.provider, errorText: null });
  try {
    await completeSignIn((await createSession(code, attempt.codeVerifier)).token);
  } catch (exchangeError) {
    useSignInStore.setState({ errorText: getErrorText(exchangeError) });
  } finally {
    useSignInStore.setState({ busyProvider: null });
  }
}

async function promptForSignIn(provider: Provider): Promise<void> {
  // The server resumes an e-mail sign-in at its code step when it receives the same challenge again.
  const previousAttempt = useSignInStore.getState().attempt;
  const request = createRequest(provider === 'email' && previousAttempt?.provider === 'email' ? previousAttempt : null);
  const discovery = { authorizationEndpoint: getAuthorizationEndpoint(provider) };
  await request.makeAuthUrlAsync(discovery);
  const { state, codeVerifier, codeChallenge } = request;
  if (codeVerifier === undefined || codeChallenge === undefined) throw new Error('AuthRequest has no PKCE values');
  useSignInStore.setState({ attempt: { provider, state, codeVerifier, codeChallenge } });
  await waitForPersistence();

  const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
  if ('url' in result) await handleSignInRedirect(result.url);
  // Android can report a dismissal after the redirect has arrived as a link and its exchange has begun.
  if (useSignInStore.getState().attempt !== null) useSignInStore.setState({ busyProvider: null });
}

export async function startSignIn(provider: Provider): Promise<void> {
  if (useSignInStore.getState().busyProvider !== null) return;
  useSignInStore.setState({ busyProvider: provider, errorText: null });
  try {
    await promptForSignIn(provider);
  } catch {
    useSignInStore.setState({ busyProvider: null, errorText: 'We couldn’t open the sign-in page. Please try again.' });
  }
}
