import { expect, type Page } from '@playwright/test';

import { test as chatTest, openConversation } from './chat';
import type { Member } from './member';

interface CallFixtures {
  /** Daniel, who is upgraded, in his conversation with Caroline, who is free and on another screen. */
  pair: { caller: Member; callee: Member; callerPage: Page; calleePage: Page };
}

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

/** Runs in the browser. */
function recordPeerConnections(): void {
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      window.peerConnections.push(this);
    }
  };
}

export const test = chatTest.extend<CallFixtures>({
  pair: async ({ createMember, openConnectedApp, sendMessages }, use) => {
    const caller = await createMember({ displayName: 'Daniel', gender: 'man', isUpgraded: true, geohash5: 'dn6m9' });
    const callee = await createMember({ displayName: 'Caroline', photos: ['woman-02'], geohash5: 'dn6kb' });
    await sendMessages(callee, caller, ['Call me when you’re free.']);
    const [callerPage, calleePage] = await Promise.all([openConnectedApp(caller), openConnectedApp(callee)]);
    await Promise.all([callerPage, calleePage].map((page) => page.evaluate(recordPeerConnections)));
    await openConversation(callerPage, 'Caroline');
    await use({ caller, callee, callerPage, calleePage });
  },
});

export async function connectCall(
  callerPage: Page,
  calleePage: Page,
  label: 'Audio call' | 'Video call',
): Promise<void> {
  await callerPage.getByRole('button', { name: label, exact: true }).click();
  await calleePage.getByRole('button', { name: 'Accept' }).click();
  await expect(callerPage.getByRole('timer')).toBeVisible();
  await expect(calleePage.getByRole('timer')).toBeVisible();
}

/** Returns the WebRTC statistics of `type` for the page's latest call. */
export function getStatistics(page: Page, type: RTCStatsType): Promise<Record<string, unknown>[]> {
  return page.evaluate(async (expectedType) => {
    const entries: Record<string, unknown>[] = [];
    (await window.peerConnections.at(-1)?.getStats())?.forEach((entry) => entries.push(entry));
    return entries.filter((entry) => entry.type === expectedType);
  }, type);
}

/** Returns the kinds of media, sorted, of which the page has received bytes. */
export async function getReceivedKinds(page: Page): Promise<unknown[]> {
  const streams = await getStatistics(page, 'inbound-rtp');
  return streams.flatMap(({ kind, bytesReceived }) => (Number(bytesReceived) > 0 ? [kind] : [])).sort();
}
