/** The entry point of every page: starts the scene that `<body data-scene>` names. */
import './engine/page.css';

import { postEvent } from './bridge/pageBridge';
import { startBusyRoad } from './busy-road';
import { startCity } from './city';
import { startHorseshoes } from './horseshoes';

/** Each function builds its scene and subscribes to commands before it returns. */
const START_FUNCTIONS: Record<string, () => void> = {
  busy_road: startBusyRoad,
  city: startCity,
  horseshoes: startHorseshoes,
};

window.addEventListener('error', (event) => postEvent({ type: 'scene.failed', message: event.message }));

const sceneName = document.body.dataset.scene ?? '';
const startScene = START_FUNCTIONS[sceneName];
if (startScene === undefined) {
  throw new Error(`data-scene "${sceneName}" is not a key of START_FUNCTIONS`);
}
startScene();
postEvent({ type: 'scene.ready' });
