import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { CityMember, ServerEvent } from '../../api/generated/schema';
import { useReportStore } from '../../store/reportStore';
import { sendMessage, typeMessage } from '../../test-utils/chatControls';
import { fakeScene } from '../../test-utils/fakeScene';
import { createErrorEvent, createHttpError, socketServer } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import {
  advanceTime,
  emitServerEvent,
  goOffline,
  goOnline,
  runAndSettle,
  setUpTestApp,
  signIn,
} from '../../test-utils/testApp';
import { CityScreen } from './CityScreen';

setUpTestApp();

const VIEWER: CityMember = { userId: 'daniel', displayName: 'Daniel', gender: 'man', photoKey: null };
const GRACE: CityMember = { userId: 'grace', displayName: 'Grace', gender: 'woman', photoKey: null };
const WYATT: CityMember = { userId: 'wyatt', displayName: 'Wyatt', gender: 'man', photoKey: null };
const BUBBLE: ServerEvent = {
  type: 'city.bubble',
  bubbleId: 'bubble-1',
  senderId: 'grace',
  body: 'Howdy',
  clientId: null,
};

/** Enters Toy Forest, where Grace is nearby and Wyatt is distant. */
async function renderCity(): ReturnType<typeof renderScreen> {
  await signIn({ isUpgraded: true });
  socketServer.on('city.join', ({ location, position }) => {
    const { x, z } = position ?? { x: 0, z: 0 };
    socketServer.emit({
      type: 'city.joined',
      location,
      viewer: VIEWER,
      position: { x, y: 0, z },
      maxBubbleLength: 140,
    });
    socketServer.emit({ type: 'city.members', members: [GRACE, WYATT] });
    socketServer.emit({
      type: 'city.snapshot',
      positions: [
        [1, 2, true],
        [20, 0, false],
      ],
    });
  });
  const rendered = await renderScreen(CityScreen, { location: 'toy_forest' });
  await fakeScene.emit({ type: 'scene.ready' });
  await fakeScene.emit({ type: 'entered' });
  return rendered;
}

async function moveViewerTo(x: number, z: number): Promise<void> {
  await fakeScene.emit({ type: 'moved', position: { x, z } });
}

describe('scene', () => {
  test('a page that loads after the join receives the members and their positions', async () => {
    await renderCity();

    expect(fakeScene.getCommands().slice(-4, -1)).toEqual([
      { type: 'enter', location: 'toy_forest', viewer: VIEWER, position: { x: 0, z: 0 } },
      { type: 'members', members: [GRACE, WYATT] },
      {
        type: 'positions',
        positions: [
          { userId: 'grace', x: 1, z: 2 },
          { userId: 'wyatt', x: 20, z: 0 },
        ],
      },
    ]);
  });

  test('a move is sent to the server', async () => {
    await renderCity();

    await moveViewerTo(3, 4);

    expect(socketServer.getReceivedEvents('city.move')).toEqual([{ type: 'city.move', x: 3, y: 0, z: 4 }]);
  });

  test('a correction moves the avatar back', async () => {
    await renderCity();

    await emitServerEvent({ type: 'city.corrected', position: { x: 5, y: 0, z: 6 } });

    expect(fakeScene.getCommands().at(-1)).toMatchObject({ type: 'enter', position: { x: 5, z: 6 } });
  });

  test('a tap on an avatar opens that profile', async () => {
    const { onNavigate } = await renderCity();

    await fakeScene.emit({ type: 'member_pressed', userId: 'wyatt' });

    expect(onNavigate).toHaveBeenCalledWith('ProfileDetail', { userId: 'wyatt' });
  });

  test('a kiosk starts its game', async () => {
    const { onNavigate } = await renderCity();

    await fakeScene.emit({ type: 'kiosk_pressed', game: 'horseshoes' });

    expect(onNavigate).toHaveBeenCalledWith('Game', { game: 'horseshoes' });
  });

  test('closing the screen leaves the city', async () => {
    await renderCity();

    screen.unmount();
    await advanceTime();

    expect(socketServer.getReceivedEvents('city.leave')).toHaveLength(1);
  });
});

describe('chat', () => {
  test('an acknowledged bubble clears the composer', async () => {
    await renderCity();
    socketServer.on('city.say', ({ clientId, body }) =>
      socketServer.emit({ ...BUBBLE, senderId: 'daniel', body, clientId }),
    );

    await sendMessage('Evening, all');

    expect(fakeScene.getCommands().at(-1)).toMatchObject({ type: 'bubble', userId: 'daniel', body: 'Evening, all' });
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('a refused bubble shows why and stays in the composer', async () => {
    await renderCity();
    socketServer.on('city.say', ({ clientId }) =>
      socketServer.emit(createErrorEvent('city.say', createHttpError(429, 'room_message_limit_reached'), clientId)),
    );

    await sendMessage('Evening, all');

    expect(screen.getByText('That’s a lot of messages at once.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Evening, all');
  });

  test('a bubble is announced to a screen reader', async () => {
    await renderCity();

    await emitServerEvent(BUBBLE);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Grace said: Howdy');
  });

  test('a bubble can be reported after its sender has left', async () => {
    await renderCity();
    await emitServerEvent(BUBBLE);
    await emitServerEvent({ type: 'city.members', members: [] });

    await press('Nearby');
    await press('Grace said: Howdy');
    await press('Report message');

    expect(useReportStore.getState().draft?.target).toMatchObject({ targetType: 'cityBubble', targetId: 'bubble-1' });
  });

  test('the bubbles of a blocked member leave the Nearby list', async () => {
    await renderCity();
    await emitServerEvent(BUBBLE);

    await emitServerEvent({ type: 'member.removed', userId: 'grace', scope: 'everywhere' });
    await press(/^Nearby/);

    expect(screen.queryByText('Howdy')).toBeNull();
  });

  test('Nearby lists only the members within the chat radius', async () => {
    const { onNavigate } = await renderCity();

    await press('Nearby · 1');
    expect(screen.queryByText('Wyatt')).toBeNull();
    await press('View Grace’s profile');

    expect(onNavigate).toHaveBeenCalledWith('ProfileDetail', { userId: 'grace' });
  });
});

describe('recovery', () => {
  test('a dropped socket rejoins at the latest position', async () => {
    await renderCity();
    await runAndSettle(() => socketServer.disconnect());
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    await moveViewerTo(7, 8);

    await advanceTime(5000);

    expect(socketServer.getReceivedEvents('city.join').at(-1)?.position).toEqual({ x: 7, z: 8 });
    expect(screen.getByText('3 here')).toBeOnTheScreen();
  });

  test('a lost WebGL context restores the same position', async () => {
    await renderCity();
    await moveViewerTo(7, 8);

    await fakeScene.emit({ type: 'scene.context_lost' });
    await fakeScene.emit({ type: 'scene.ready' });

    expect(fakeScene.getCommands()[0]).toMatchObject({ type: 'enter', position: { x: 7, z: 8 } });
  });

  test('offline closes the scene and keeps the draft', async () => {
    await renderCity();
    typeMessage('Half a thought');

    await goOffline();
    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
    expect(fakeScene.isMounted()).toBe(false);
    await goOnline();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('a refused join can be retried', async () => {
    await renderCity();
    await emitServerEvent(createErrorEvent('city.join', createHttpError(429, 'rate_limited')));

    await press('Try again');

    expect(screen.getByText('3 here')).toBeOnTheScreen();
  });

  test('a member who joined on another device rejoins only on request', async () => {
    await renderCity();
    await emitServerEvent({ type: 'city.removed', reason: 'joined_elsewhere' });
    await goOffline();
    await goOnline();
    expect(socketServer.getReceivedEvents('city.join')).toHaveLength(1);

    await press('Continue here');

    expect(socketServer.getReceivedEvents('city.join')).toHaveLength(2);
  });

  test('the end of the upgrade locks the city', async () => {
    const { onNavigate } = await renderCity();

    await emitServerEvent({ type: 'city.removed', reason: 'upgrade_required' });
    await press('Upgrade to Gold');

    expect(onNavigate).toHaveBeenCalledWith('Upgrade', { feature: 'city' });
  });
});
