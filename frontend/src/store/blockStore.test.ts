import { mockRoute } from '../test-utils/mockServer';
import {
  emitServerEvent,
  goOffline,
  goOnline,
  restartApp,
  runAndSettle,
  setUpTestApp,
  signIn,
} from '../test-utils/testApp';
import { closeDialog } from '../utils/dialog';
import { requestBlock } from './blockStore';
import { onMemberRemoved } from './memberRemoval';
import { defineOutboxKind } from './outbox';

const MEMBER = { userId: 'vanessa', displayName: 'Vanessa' };
const handleRemoval = jest.fn();

setUpTestApp();
onMemberRemoved(handleRemoval);

beforeEach(() => signIn());

function resolveBlockDialog(isConfirmed: boolean): Promise<void> {
  return runAndSettle(() => {
    const result = requestBlock(MEMBER);
    closeDialog(isConfirmed);
    return result;
  });
}

test('removes a blocked member at once, even offline', async () => {
  await goOffline();

  await resolveBlockDialog(true);

  expect(handleRemoval).toHaveBeenCalledWith('vanessa', 'everywhere');
});

test('blocks nobody when the dialog is cancelled', async () => {
  const requests = mockRoute('put', '/blocks/{userId}', () => undefined);

  await resolveBlockDialog(false);

  expect(requests).toEqual([]);
  expect(handleRemoval).not.toHaveBeenCalled();
});

test('sends a queued block after a restart, before earlier writes', async () => {
  const sentKinds: string[] = [];
  mockRoute('put', '/blocks/{userId}', () => void sentKinds.push('block'));
  const otherOutbox = defineOutboxKind<null>({
    kind: 'other',
    getQueueKey: () => 'other',
    send: async () => void sentKinds.push('other'),
  });
  await goOffline();
  otherOutbox.enqueue(null);
  await resolveBlockDialog(true);
  await restartApp();

  await goOnline();

  expect(sentKinds).toEqual(['block', 'other']);
});

test('forwards a removal from the server with its scope', async () => {
  await emitServerEvent({ type: 'member.removed', userId: 'vanessa', scope: 'profile' });

  expect(handleRemoval.mock.calls).toEqual([['vanessa', 'profile']]);
});
