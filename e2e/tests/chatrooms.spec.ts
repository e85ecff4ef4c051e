import { sendText } from '../support/chat';
import { openRoom } from '../support/community';
import { expect, test } from '../support/fixtures';

test('two members chat in a room until one blocks the other', async ({ createMember, openApp }) => {
  const wyattPage = await openApp(await createMember({ displayName: 'Wyatt', gender: 'man' }));
  await openRoom(wyattPage, 'Front Porch');
  await sendText(wyattPage, 'Anybody home?');
  await expect(wyattPage.getByLabel('You: Anybody home?')).toBeVisible();

  const gracePage = await openApp(await createMember({ displayName: 'Grace' }));
  await openRoom(gracePage, 'Front Porch');
  await expect(gracePage.getByLabel('Wyatt: Anybody home?')).toBeVisible();
  await expect(wyattPage.getByRole('button', { name: 'Members, 2 here' })).toBeVisible();

  await sendText(gracePage, 'Just me and the dog.');
  await expect(wyattPage.getByLabel('Grace: Just me and the dog.')).toBeVisible();

  await gracePage.getByLabel('Wyatt: Anybody home?').click();
  await gracePage.getByRole('button', { name: 'Block Wyatt' }).click();
  await gracePage.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(gracePage.getByLabel('Wyatt: Anybody home?')).toBeHidden();
  await expect(wyattPage.getByRole('button', { name: 'Members, 1 here' })).toBeVisible();
});
