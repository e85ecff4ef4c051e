import { openSettings } from '../support/account';
import { getButton } from '../support/buttons';
import { test } from '../support/chat';
import { likeMember } from '../support/discovery';
import { expect } from '../support/fixtures';

test('banners and pushes follow Settings, and a tap on a banner opens its screen', async ({
  api,
  createMember,
  openConnectedApp,
  sendMessages,
}) => {
  const [member, sender] = await Promise.all([createMember(), createMember({ displayName: 'Grace' })]);
  const page = await openConnectedApp(member);
  await openSettings(page);
  await getButton(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect(page.getByRole('switch', { name: 'Messages' })).not.toBeChecked();

  await sendMessages(sender, member, ['Good evening']);
  await likeMember(sender, member);
  await page.getByText('Someone likes you.').click();

  await expect(page.getByRole('tab', { name: 'Likes you, 1' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('tab', { name: 'Likes, 1 new' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
  const listPushes = async () => (await (await api.get('/dev/pushes')).json()).items;
  await expect.poll(listPushes).toMatchObject([{ kind: 'like', actorId: null }]);
});
