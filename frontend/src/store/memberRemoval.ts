import type { RemovalScope } from '../api/generated/schema';
import { subscribe } from '../api/socket';
import { createEmitter, type Unsubscribe } from '../utils/createEmitter';

const removalEmitter = createEmitter<{ userId: string; scope: RemovalScope }>();

export const emitMemberRemoved = removalEmitter.emit;

/**
 * Calls `listener` when a member must leave the screen, possibly more than once. The scope `everywhere` is a block or
 * a suspension. The scope `profile` is a deletion or a profile under review, which leave conversations in place.
 */
export function onMemberRemoved(listener: (userId: string, scope: RemovalScope) => void): Unsubscribe {
  return removalEmitter.subscribe(({ userId, scope }) => listener(userId, scope));
}

export function subscribeToMemberRemovals(): void {
  subscribe('member.removed', emitMemberRemoved);
}
