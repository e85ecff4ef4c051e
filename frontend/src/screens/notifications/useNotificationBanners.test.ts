import { fireEvent, screen } from '@testing-library/react-native';

import { emitPush } from '../../../dev/services/fakePush';
import type { NotificationEvent } from '../../api/generated/schema';
import { markConversationOpen } from '../../store/openConversationStore';
import { renderScreen } from '../../test-utils/renderScreen';
import { emitServerEvent, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { useNotificationBanners } from './useNotificationBanners';

const MESSAGE_BANNER_TEXT = 'Hannah sent you a message.';

setUpTestApp();
beforeEach(() => signIn());

function Banners(): null {
  useNotificationBanners();
  return null;
}

function receiveNotification(overrides: Partial<NotificationEvent> = {}): Promise<void> {
  const fields = { id: 'notification-1', kind: 'message', actorId: 'hannah', actorName: 'Hannah' } as const;
  return emitServerEvent({ type: 'notification.new', ...fields, ...overrides });
}

test.each([
  ['message', MESSAGE_BANNER_TEXT, 'Conversation', { userId: 'hannah' }],
  ['gift', 'Hannah sent you a gift.', 'Conversation', { userId: 'hannah' }],
  ['missed_call', 'Hannah tried to call you.', 'Conversation', { userId: 'hannah' }],
  ['match', 'Hannah likes you back.', 'Tabs', { screen: 'Likes', params: { segment: 'matches' } }],
] as const)('a tap on a %s banner opens its screen', async (kind, text, expectedRoute, expectedParams) => {
  const { onNavigate } = await renderScreen(Banners);
  await receiveNotification({ kind });

  fireEvent.press(screen.getByText(text));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('a like names nobody and opens Likes you', async () => {
  const { onNavigate } = await renderScreen(Banners);
  await receiveNotification({ kind: 'like', actorId: null, actorName: null });

  fireEvent.press(screen.getByText('Someone likes you.'));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Likes', params: { segment: 'likesYou' } });
});

test('the open conversation gets no banner', async () => {
  await renderScreen(Banners);
  markConversationOpen('hannah');

  await receiveNotification();

  expect(screen.queryByText(MESSAGE_BANNER_TEXT)).not.toBeOnTheScreen();
});

test('the push of a notification that is already shown does not replace its banner', async () => {
  await renderScreen(Banners);
  await receiveNotification();

  await runAndSettle(() => emitPush({ id: 'notification-1', kind: 'message', actorId: 'hannah', isOpened: false }));

  expect(screen.getByText(MESSAGE_BANNER_TEXT)).toBeOnTheScreen();
});

test('a tapped push opens its conversation', async () => {
  const { onNavigate } = await renderScreen(Banners);

  await runAndSettle(() => emitPush({ id: 'push-1', kind: 'message', actorId: 'hannah', isOpened: true }));

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { userId: 'hannah' });
});
