import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import type { NotificationKind } from '../../src/api/generated/schema';
import type { ReceivedPush } from '../../src/services/push';
import { emitPush } from '../services/fakePush';
import { DevButton, DevNote, DevSection } from './DevSection';
import { useDevPolling } from './useDevPolling';

type SentPush = Omit<ReceivedPush, 'isOpened'> & { text: string };

const TEST_KINDS: NotificationKind[] = ['message', 'match', 'like', 'gift'];

export function PushSection(): ReactElement {
  const latestPush = useDevPolling<{ items: SentPush[] }>('/pushes')?.items[0];
  return (
    <DevSection title="Push">
      {TEST_KINDS.map((kind) => (
        <DevButton
          key={kind}
          label={`Test ${kind}`}
          action={() => emitPush({ id: randomUUID(), kind, actorId: null, isOpened: false })}
        />
      ))}
      {latestPush && (
        <>
          <DevNote>{`The server’s latest push: “${latestPush.text}”`}</DevNote>
          <DevButton label="Tap that push" action={() => emitPush({ ...latestPush, isOpened: true })} />
        </>
      )}
    </DevSection>
  );
}
