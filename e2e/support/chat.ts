import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { MessageSendEvent } from '../../frontend/src/api/generated/schema';
import { test as baseTest } from './fixtures';
import type { Member } from './member';
import { openTab } from './navigation';
import { connectSocket } from './socket';

type MessageFields = string | Pick<MessageSendEvent, 'kind' | 'body' | 'mediaKey'>;

interface ChatFixtures {
  /** Sends `messages` in order over a socket of `sender`, without opening the app. A string is a text message. */
  sendMessages(sender: Member, recipient: Member, messages: MessageFields[]): Promise<void>;
}

export const test = baseTest.extend<ChatFixtures>({
  sendMessages: async ({ page, server }, use) => {
    await page.goto(`${server.url}/health`);
    await use(async (sender, recipient, messages) => {
      const socket = await connectSocket(page, server.url, sender.token);
      for (const message of messages) {
        const fields = typeof message === 'string' ? { kind: 'text' as const, body: message } : message;
        await socket.sendAndWait(
          { type: 'message.send', clientId: randomUUID(), recipientId: recipient.userId, ...fields },
          'message.new',
        );
      }
      await socket.close();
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
export function getBubble(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
