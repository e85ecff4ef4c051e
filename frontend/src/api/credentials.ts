/** What the HTTP and socket clients need from the session, which lives in a higher layer. */
export interface Credentials {
  getToken(): string | null;
  onUnauthorized(): void;
  onSuspended(): void;
}

let currentCredentials: Credentials | null = null;

export function setCredentials(credentials: Credentials): void {
  currentCredentials = credentials;
}

export function getCredentials(): Credentials {
  if (currentCredentials === null) {
    throw new Error('getCredentials was called before initializeApp(services)');
  }
  return currentCredentials;
}
