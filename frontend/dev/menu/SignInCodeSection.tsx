import type { ReactElement } from 'react';

import { DevNote, DevSection } from './DevSection';
import { useDevPolling } from './useDevPolling';

const MAX_DISPLAYED_CODE_COUNT = 3;

interface Mail {
  recipient: string;
  code: string | null;
}

export function SignInCodeSection(): ReactElement {
  const mails = useDevPolling<{ items: Mail[] }>('/mail')?.items ?? [];
  const newestMails = mails.filter(({ code }) => code !== null).slice(0, MAX_DISPLAYED_CODE_COUNT);
  return (
    <DevSection title="Sign-in codes">
      {newestMails.length === 0 && <DevNote>Codes sent by email appear here.</DevNote>}
      {newestMails.map(({ recipient, code }) => (
        <DevNote key={code}>{`${code} for ${recipient}`}</DevNote>
      ))}
    </DevSection>
  );
}
