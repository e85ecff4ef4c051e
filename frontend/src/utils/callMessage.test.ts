import { describeCallMessage } from './callMessage';

test.each([
  ['video:missed', false, 'Missed video call'],
  ['video:missed', true, 'Video call, no answer'],
  ['audio:declined', true, 'Audio call declined'],
  ['audio:ended:728', false, 'Audio call · 12:08'],
])('body=%s with isOwn=%s reads "%s"', (body, isOwn, expectedText) => {
  expect(describeCallMessage(body, isOwn).text).toBe(expectedText);
});
