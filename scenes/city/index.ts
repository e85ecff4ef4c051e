import './overlay/overlay.css';

import { postEvent, subscribeToCommands } from '../bridge/pageBridge';
import { startLoop } from '../engine/loop';
import { createRenderer } from '../engine/renderer';
import { CityScene } from './CityScene';
import { FollowCamera } from './FollowCamera';
import type { CityLocation } from './locations/CityLocation';
import { createEndlessCity } from './locations/endless-city';
import { createSuperyacht } from './locations/superyacht';
import { createToyForest } from './locations/toy-forest';
import { subscribeToGestures } from './overlay/gestures';
import { Joystick } from './overlay/Joystick';
import type { CityLocationName } from './protocol';

const LOCATION_FACTORIES: Record<CityLocationName, () => CityLocation> = {
  endless_city: createEndlessCity,
  toy_forest: createToyForest,
  superyacht: createSuperyacht,
};

export function startCity(): void {
  const followCamera = new FollowCamera();
  const renderer = createRenderer((width, height) => followCamera.resize(width, height));
  renderer.shadowMap.enabled = true;
  const joystick = new Joystick();
  let cityScene: CityScene | null = null;

  subscribeToGestures(renderer.domElement, {
    onDrag: (deltaX, deltaY) => followCamera.applyDrag(deltaX, deltaY),
    onTap: (x, y) => cityScene?.handleTap(x, y),
  });

  subscribeToCommands<'city'>((command) => {
    switch (command.type) {
      case 'enter':
        cityScene ??= new CityScene(
          LOCATION_FACTORIES[command.location](),
          command.viewer,
          command.position,
          followCamera,
        );
        cityScene.setViewerPosition(command.position);
        cityScene.render(renderer, 0, 0);
        postEvent<'city'>({ type: 'entered' });
        break;
      case 'members':
        cityScene?.crowd.setMembers(command.members);
        break;
      case 'positions':
        for (const { userId, x, z } of command.positions) {
          cityScene?.crowd.setPosition(userId, { x, z }, performance.now());
        }
        break;
      case 'bubble':
        cityScene?.showBubble(command.bubbleId, command.userId, command.body);
        break;
      case 'scene.visibility':
        joystick.release();
        break;
    }
  });

  startLoop({
    update: (stepSeconds) => cityScene?.update(joystick.input, stepSeconds),
    render: (frameSeconds, stepFraction) => cityScene?.render(renderer, frameSeconds, stepFraction),
  });
}
