import { clickButton } from '../support/buttons';
import { connectCall } from '../support/calls';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

test('a declined call and an audio call', async ({ pair: { callerPage, calleePage } }) => {
  await callerPage.getByRole('button', { name: 'Video call' }).click();
  await expect(calleePage.getByText('Incoming video call')).toBeVisible();
  await captureScreenshot(calleePage, 'call-incoming');
  await captureScreenshot(callerPage, 'call-outgoing');

  await calleePage.getByRole('button', { name: 'Decline' }).click();
  await expect(callerPage.getByText('Call declined').last()).toBeVisible();
  await captureScreenshot(callerPage, 'call-ended');

  await clickButton(callerPage, 'Done');
  await connectCall(callerPage, calleePage, 'Audio call');
  await captureScreenshot(callerPage, 'call-audio');
  await clickButton(callerPage, 'End');
  await clickButton(callerPage, 'Done');
  await captureScreenshot(callerPage, 'conversation-calls');
});

test('connected', async ({ pair: { callerPage, calleePage } }) => {
  await connectCall(callerPage, calleePage, 'Video call');
  await captureScreenshot(callerPage, 'call-video');

  await calleePage.getByRole('switch', { name: 'Camera' }).click();
  await calleePage.getByRole('switch', { name: 'Mute' }).click();
  await expect(callerPage.getByText('Caroline is muted')).toBeVisible();
  await captureScreenshot(callerPage, 'call-camera-off');
});

test('permission denied', async ({ pair: { callerPage } }) => {
  await callerPage.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('denied', 'NotAllowedError'));
  });

  await callerPage.getByRole('button', { name: 'Audio call' }).click();

  await expect(callerPage.getByText('Allow the microphone')).toBeVisible();
  await captureScreenshot(callerPage, 'call-permission');
});
