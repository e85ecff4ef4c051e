import type { ReactElement } from 'react';

import { completeSignIn, signOut } from '../../src/store/sessionStore';
import { requestDev } from './devApi';
import { DevButton, DevNote, DevSection } from './DevSection';
import { useDevPolling } from './useDevPolling';

interface Login {
  userId: string;
  label: string;
}

async function signInAs(userId: string): Promise<void> {
  const { token } = await requestDev<{ token: string }>('post', '/sessions', { userId });
  await completeSignIn(token);
}

export function LoginSection(): ReactElement {
  const logins = useDevPolling<{ items: Login[] }>('/logins');
  return (
    <DevSection title="Test logins">
      {logins === null && <DevNote>Waiting for the dev server…</DevNote>}
      {logins?.items.map(({ userId, label }) => (
        <DevButton key={userId} label={label} action={() => signInAs(userId)} />
      ))}
      <DevButton label="Sign out" action={signOut} />
    </DevSection>
  );
}
