import type { ReactElement } from 'react';

/** The sheets and overlays that a store can open above any screen of a member. */
export function MemberOverlays(): ReactElement {
  return <></>;
}
