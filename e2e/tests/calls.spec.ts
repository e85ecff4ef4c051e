import { connectCall, getReceivedKinds, test } from '../support/calls';
import { expect } from '../support/fixtures';

test('acceptance check 8: an unanswered video call is missed after 45 seconds', async ({ pair, advanceClock }) => {
  const { callerPage, calleePage, callee } = pair;
  await callerPage.getByRole('button', { name: 'Video call' }).click();
  await expect(calleePage.getByText('Incoming video call')).toBeVisible();

  await advanceClock(45);

  await expect(calleePage.getByText('Daniel tried to call you.')).toBeVisible();
  await expect(callerPage.getByText('No answer').filter({ visible: true })).toBeVisible();
  await expect(calleePage.getByText('Incoming video call')).toBeHidden();
  const { items } = await (await callee.api.get('/conversations')).json();
  expect(items[0].lastMessage).toMatchObject({ kind: 'call', body: 'video:missed' });
});

test('an audio call carries audio in both directions until one member ends it', async ({
  pair: { callerPage, calleePage },
}) => {
  await connectCall(callerPage, calleePage, 'Audio call');
  await expect.poll(() => getReceivedKinds(callerPage)).toEqual(['audio']);
  await expect.poll(() => getReceivedKinds(calleePage)).toEqual(['audio']);

  await calleePage.getByRole('button', { name: 'End', exact: true }).click();
  await expect(callerPage.getByText(/^Call ended/)).toBeVisible();
  await callerPage.getByRole('button', { name: 'Done' }).click();

  await expect(callerPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('a video call carries audio and video in both directions', async ({ pair: { callerPage, calleePage } }) => {
  await connectCall(callerPage, calleePage, 'Video call');

  await expect.poll(() => getReceivedKinds(callerPage)).toEqual(['audio', 'video']);
  await expect.poll(() => getReceivedKinds(calleePage)).toEqual(['audio', 'video']);
});

test('a call continues after a dropped socket', async ({ pair: { callerPage, calleePage } }) => {
  await connectCall(callerPage, calleePage, 'Audio call');
  await calleePage.context().setOffline(true);
  await calleePage.getByRole('switch', { name: 'Mute' }).click();

  await calleePage.context().setOffline(false);

  await expect(callerPage.getByText('Caroline is muted')).toBeVisible();
});
