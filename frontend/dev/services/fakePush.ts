import type { Push, ReceivedPush } from '../../src/services/push';
import { createEmitter } from '../../src/utils/createEmitter';

const pushEmitter = createEmitter<ReceivedPush>();

export function emitPush(push: ReceivedPush): void {
  pushEmitter.emit(push);
}

export const fakePush: Push = {
  register: async () => 'fake-push-token',
  onReceive: pushEmitter.subscribe,
};
