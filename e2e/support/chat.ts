import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { MessageSendEvent, ServerEvent } from '../../frontend/src/api/generated/schema';
import { test as baseTest } from './fixtures';
import type { Member } from './member';
import { openTab } from './navigation';

type MessageFields = string | Pick<MessageSendEvent, 'kind' | 'body' | 'mediaKey'>;

interface ChatFixtures {
  /** Sends `messages` in order over a socket of `sender`, without opening the app. A string is a text message. */
  sendMessages(sender: Member, recipient: Member, messages: MessageFields[]): Promise<void>;
}

/** Runs in the browser, because Node 20 has no WebSocket client. */
function exchangeEvents({ url, token, events }: { url: string; token: string; events: MessageSendEvent[] }) {
  return new Promise<void>((resolve, reject) => {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onclose = () => (events.length === 0 ? resolve() : reject(new Error('the socket closed early')));
    socket.onmessage = ({ data }) => {
      const response: ServerEvent = JSON.parse(data);
      const isAcknowledgement = response.type === 'message.new' && response.message.clientId === events[0]?.clientId;
      if (response.type === 'error') reject(new Error(response.error.message));
      if (isAcknowledgement) events.shift();
      if (!isAcknowledgement && response.type !== 'auth.ok') return;
      if (events.length > 0) socket.send(JSON.stringify(events[0]));
      else socket.close();
    };
  });
}

export const test = baseTest.extend<ChatFixtures>({
  sendMessages: async ({ page, server }, use) => {
    await page.goto(`${server.url}/health`);
    await use(async (sender, recipient, messages) => {
      const events = messages.map((message): MessageSendEvent => ({
        type: 'message.send',
        clientId: randomUUID(),
        recipientId: recipient.userId,
        ...(typeof message === 'string' ? { kind: 'text', body: message } : message),
      }));
      await page.evaluate(exchangeEvents, {
        url: `${server.url.replace('http', 'ws')}/ws`,
        token: sender.token,
        events,
      });
    });
  },
});

export async function openConversation(page: Page, displayName: string): Promise<void> {
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: new RegExp(`^${displayName}, `) }).click();
  await expect(page.getByRole('button', { name: 'Conversation options' })).toBeVisible();
}

export async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Finds a bubble by its text. The Inbox, which previews the same text, stays mounted below the conversation. */
export function getBubble(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
