import { fireEvent, screen } from '@testing-library/react-native';

import { fakeScene } from '../test-utils/fakeScene';
import { renderScreen } from '../test-utils/renderScreen';
import { advanceTime, setUpTestApp } from '../test-utils/testApp';
import { SceneView } from './SceneView';

setUpTestApp();

async function renderLoadedScene(): Promise<{ onReady: jest.Mock; onEvent: jest.Mock }> {
  const callbacks = { onReady: jest.fn(), onEvent: jest.fn() };
  await renderScreen(() => <SceneView name="city" {...callbacks} />);
  await fakeScene.emit({ type: 'scene.ready' });
  return callbacks;
}

test('forwards the events of the scene, except the lifecycle events', async () => {
  const { onEvent } = await renderLoadedScene();

  await fakeScene.emit({ type: 'member_pressed', userId: 'wyatt' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'member_pressed', userId: 'wyatt' }]]);
});

test.each([
  ['a lost WebGL context', () => fakeScene.emit({ type: 'scene.context_lost' })],
  ['a terminated process', fakeScene.terminate],
])('reloads the page after %s', async (_, stopPage) => {
  const { onReady } = await renderLoadedScene();

  await stopPage();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await fakeScene.emit({ type: 'scene.ready' });

  expect(onReady).toHaveBeenCalledTimes(2);
});

test('stops reloading after three crashes in a minute, until Try again is pressed', async () => {
  await renderLoadedScene();

  await fakeScene.terminate();
  await fakeScene.terminate();
  await fakeScene.terminate();
  expect(fakeScene.isMounted()).toBe(false);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(fakeScene.isMounted()).toBe(true);
});

test('keeps reloading when the crashes are minutes apart', async () => {
  await renderLoadedScene();

  for (let count = 0; count < 3; count += 1) {
    await advanceTime(61_000);
    await fakeScene.terminate();
  }

  expect(fakeScene.isMounted()).toBe(true);
});
