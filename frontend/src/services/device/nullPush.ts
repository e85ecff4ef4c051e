import type { Push } from '../push';

/** The `Push` of a build with no vendor. Banners still arrive over the socket while the app is open. */
export const nullPush: Push = {
  register: async () => null,
  onReceive: () => () => undefined,
};
