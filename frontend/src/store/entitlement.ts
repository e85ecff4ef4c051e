import { useAccountStore } from './sessionStore';

/** Calls `listener` when the signed-in member's upgrade starts or ends. */
export function onEntitlementChange(listener: () => void): void {
  useAccountStore.subscribe(({ me }, { me: previousMe }) => {
    if (me !== null && me.userId === previousMe?.userId && me.isUpgraded !== previousMe.isUpgraded) listener();
  });
}
