import { createMemberStore } from './memberStore';
import { getMe } from './sessionStore';

const usePendingActionStore = createMemberStore<{ action: (() => void) | null }>({ action: null });

/** Remembers what the member was doing when a locked feature opened the Upgrade screen. */
export function setPendingUpgradeAction(action: (() => void) | null): void {
  usePendingActionStore.setState({ action });
}

/** Runs the pending action if the member has upgraded, and forgets it either way. */
export function flushPendingUpgradeAction(): void {
  const { action } = usePendingActionStore.getState();
  setPendingUpgradeAction(null);
  if (getMe()?.isUpgraded) action?.();
}
