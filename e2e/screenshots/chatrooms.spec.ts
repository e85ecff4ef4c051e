import { expect } from '@playwright/test';

import { test } from '../support/backoffice';
import { openRoom, sendRoomMessage } from '../support/community';
import { captureScreenshot } from '../support/screenshot';

test('a refused message and a closed room', async ({ createMember, openApp, openBackoffice }) => {
  const member = await createMember();
  // Three reports put a profile under review, which stops its room messages.
  for (const reporter of await Promise.all([createMember(), createMember(), createMember()])) {
    await reporter.api.post('/reports', { data: { targetType: 'profile', targetId: member.userId, reason: 'other' } });
  }
  const page = await openApp(member);
  await openRoom(page, 'Book Club');
  await sendRoomMessage(page, 'What is everyone reading?');
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await captureScreenshot(page, 'chatroom-refused');

  const backoffice = await openBackoffice(await createMember({ isModerator: true }));
  await backoffice.getByRole('link', { name: 'Chatrooms' }).click();
  await backoffice.getByRole('link', { name: 'Book Club' }).click();
  await backoffice.getByRole('checkbox', { name: 'Open to members' }).uncheck();
  await backoffice.getByRole('textbox', { name: 'Reason' }).fill('Closed for the summer.');
  await backoffice.getByRole('button', { name: 'Save chatroom' }).click();
  await expect(page.getByText('This room has closed')).toBeVisible();
  await captureScreenshot(page, 'chatroom-closed');
});
