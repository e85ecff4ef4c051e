import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { emitPush } from '../../dev/services/fakePush';
import type { Me } from '../api/generated/schema';
import { App } from '../App';
import { DialogHost } from '../components/DialogHost';
import { ToastHost } from '../components/ToastHost';
import { showCall } from '../store/calls/callStore';
import { openFilterSheet } from '../store/filterSheetStore';
import { signOut } from '../store/sessionStore';
import { ChatServer, type Peer } from '../test-utils/chatServer';
import { createMatch, createProfileDetail, emitMatch } from '../test-utils/discoveryServer';
import { createProfileCard } from '../test-utils/factories';
import { mockRoute } from '../test-utils/mockServer';
import { press } from '../test-utils/press';
import { createUpgrade } from '../test-utils/subscriptions';
import { advanceTime, emitServerEvent, runAndSettle, setUpTestApp, signIn } from '../test-utils/testApp';
import { confirmAction } from '../utils/dialog';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';

jest.mock('expo-font', () => ({ ...jest.requireActual<object>('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({ useLinkingURL: () => null }));

type MemberRouteName = Exclude<keyof RootStackParamList, 'Welcome' | 'Onboarding' | 'Suspended' | 'Tabs' | 'Call'>;

/** The type requires an entry for every route that is added. */
const MEMBER_ROUTES: { [Name in MemberRouteName]: [params: RootStackParamList[Name], expectedText: string] } = {
  ProfileDetail: [{ userId: 'grace' }, 'Early riser.'],
  Conversation: [{ userId: 'grace' }, 'Say hello to Grace'],
  GiftCatalog: [{ userId: 'grace' }, 'For Grace'],
  MyProfile: [undefined, 'Gifts received'],
  EditProfile: [undefined, 'The basics'],
  ProfilePreview: [undefined, 'How members see you'],
  Settings: [undefined, 'Recent senders'],
  Notifications: [undefined, 'Notifications'],
  HelpArticle: [{ topic: 'safety' }, 'Safety tips'],
  Support: [undefined, 'Email support'],
  BlockedMembers: [undefined, 'Blocked members'],
  RecentSenders: [undefined, 'Recent senders'],
  DeleteAccount: [undefined, 'Delete my account'],
  Upgrade: [undefined, 'Your plan'],
  Chatroom: [{ roomId: 'room' }, 'Chatroom'],
  RoomMembers: [undefined, 'Members'],
  City: [{ location: 'toy_forest' }, 'Toy Forest'],
  Game: [{ game: 'busy_road' }, 'Back'],
  Leaderboard: [{ game: 'busy_road' }, 'Leaderboard'],
};

const navigationRef = createNavigationContainerRef<Record<string, object | undefined>>();
let server: ChatServer;
let grace: Peer;

setUpTestApp();
beforeEach(() => {
  server = new ChatServer('viewer');
  grace = server.addPeer('Grace');
  grace.userId = 'grace';
  grace.profile = createProfileCard({ userId: 'grace' });
  const { profile } = createProfileDetail();
  mockRoute('get', '/profiles/{userId}', () => createProfileDetail({ profile: { ...profile, userId: 'grace' } }));
});

async function renderNavigator(overrides: Partial<Me> = {}): Promise<void> {
  await signIn({ userId: 'viewer', ...overrides });
  render(
    <GestureHandlerRootView>
      <NavigationContainer ref={navigationRef}>
        <RootNavigator />
      </NavigationContainer>
      <DialogHost />
      <ToastHost />
    </GestureHandlerRootView>,
  );
  await advanceTime();
}

async function navigateTo(name: string, params?: object): Promise<void> {
  await runAndSettle(() => navigationRef.navigate(name, params));
  await advanceTime();
}

function getRouteNames(): string[] {
  return navigationRef.getRootState()?.routes.map(({ name }) => name) ?? [];
}

function receiveCall(): Promise<void> {
  return runAndSettle(() => showCall({ id: 'call', mode: 'audio', isIncoming: true, profile: createProfileCard() }));
}

describe('every screen renders', () => {
  test.each(Object.entries(MEMBER_ROUTES))('%s', async (name, [params, expectedText]) => {
    await renderNavigator(createUpgrade());

    await navigateTo(name, params);

    expect(screen.queryByText(expectedText) ?? screen.queryByLabelText(expectedText)).toBeOnTheScreen();
  });

  test.each(['Discover', 'Swipe', 'Likes', 'Inbox', 'Community'])('the %s tab', async (name) => {
    await renderNavigator();

    await press(name, 'tab');

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test.each([
    ['Onboarding', { profile: null }],
    ['Suspended', { status: 'suspended' }],
  ] as const)('%s is the only route of its account', async (name, overrides) => {
    await renderNavigator(overrides);

    expect(getRouteNames()).toEqual([name]);
  });

  test('the app returns to Welcome on sign-out', async () => {
    await signIn();
    render(<App />);
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();

    await runAndSettle(signOut);

    expect(screen.getByRole('heading', { name: 'Porchlight' })).toBeOnTheScreen();
  });
});

test('opening a conversation that is already in the stack pops to it', async () => {
  await renderNavigator();
  await navigateTo('Conversation', { userId: 'grace' });
  await navigateTo('ProfileDetail', { userId: 'grace' });

  await press('Message');

  expect(getRouteNames()).toEqual(['Tabs', 'Conversation']);
});

test('the picker of a covered conversation does not intercept Back', async () => {
  const backHandlers = new Set<unknown>();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  await renderNavigator();
  const navigatorHandlerCount = backHandlers.size;
  await navigateTo('Conversation', { userId: 'grace' });
  await press('Stickers, smileys and GIFs');

  await navigateTo('ProfileDetail', { userId: 'grace' });

  addEventListener.mockRestore();
  expect(backHandlers.size).toBe(navigatorHandlerCount);
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderNavigator();

  await runAndSettle(openFilterSheet);

  expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Discover' })).toBeNull();
});

test('a tapped banner closes the open sheet', async () => {
  await renderNavigator();
  await runAndSettle(openFilterSheet);
  const notification = { id: 'notification', kind: 'message', actorId: 'grace', actorName: 'Grace' } as const;
  await emitServerEvent({ type: 'notification.new', ...notification });

  fireEvent.press(screen.getByText('Grace sent you a message.'));
  await advanceTime();

  expect(getRouteNames()).toEqual(['Tabs', 'Conversation']);
  expect(screen.queryByText('Filters')).toBeNull();
});

describe('an incoming call', () => {
  test('closes a dialog', async () => {
    await renderNavigator();
    await runAndSettle(() => void confirmAction({ title: 'Sign out?', confirmLabel: 'Sign out' }));

    await receiveCall();

    expect(screen.queryByText('Sign out?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  test('closes the image viewer', async () => {
    server.addMessage(grace, '', { kind: 'image', mediaKey: 'media-key', senderId: 'viewer' });
    await renderNavigator();
    await navigateTo('Conversation', { userId: 'grace' });
    await press('Open photo');

    await receiveCall();

    expect(screen.queryByLabelText('Close photo', { includeHiddenElements: true })).toBeNull();
  });

  test('postpones the Match sheet until it ends', async () => {
    await renderNavigator();
    await emitMatch(createMatch());
    await receiveCall();
    expect(screen.queryByText('Grace likes you too')).toBeNull();

    await press('Decline');

    expect(screen.getByText('Grace likes you too')).toBeOnTheScreen();
  });

  test('stays on top when its push is tapped', async () => {
    await renderNavigator();
    await receiveCall();

    await runAndSettle(() => emitPush({ id: 'push', kind: 'incoming_call', actorId: 'grace', isOpened: true }));

    expect(getRouteNames()).toEqual(['Tabs', 'Call']);
  });
});
