import { getButton } from '../support/buttons';
import { getBubble } from '../support/chat';
import { getMemberCard } from '../support/discovery';
import { expect, test } from '../support/fixtures';

test('a gift reaches its recipient as a banner, a message and an entry on My profile', async ({
  createMember,
  openApp,
  openConnectedApp,
}) => {
  const recipientPage = await openConnectedApp(await createMember({ displayName: 'Hannah' }));
  const senderPage = await openApp(await createMember({ displayName: 'Daniel' }));

  await getMemberCard(senderPage, 'Hannah').click();
  await getButton(senderPage, 'Send a gift').click();
  await getButton(senderPage, 'Send Jar of honey').click();

  await recipientPage.getByText('Daniel sent you a gift.').click();
  await expect(getBubble(recipientPage, 'Jar of honey')).toBeVisible();
  await getButton(recipientPage, 'Back').click();
  await getButton(recipientPage, 'My profile').click();
  await expect(getButton(recipientPage, 'Jar of honey from Daniel')).toBeVisible();

  await getButton(senderPage, 'Send a gift').click();
  await expect(senderPage.getByText('2 of 3 free gifts left today')).toBeVisible();
});
