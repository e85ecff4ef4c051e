import { Fog, Group, HemisphereLight } from 'three';

import { isReducedMotionEnabled } from '../../../engine/motion';
import { createRandom } from '../../../engine/random';
import { addKiosk, type Kiosk } from '../../scenery/kiosk';
import { createDirectionalLight } from '../../scenery/lights';
import { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { createSceneryGroup } from '../../scenery/sceneryGroup';
import { getWeather } from '../../weather';
import type { CityLocation } from '../CityLocation';
import { clampToDeck, STERN_Z } from './deckOutline';
import { addFurniture } from './furniture';
import { addHull } from './hull';
import { HORIZON_COLOR, Storm } from './Storm';
import { addSuperstructure } from './superstructure';

const MOONLIGHT_INTENSITY = 0.8;
/** The camera follows most of the sea's tilt, so the deck appears to roll under a nearly level horizon. */
const CAMERA_ROLL_RATIO = 0.7;
const KIOSKS: Kiosk[] = [
  { game: 'busy_road', x: -4.2, z: -5.9, yaw: 0.75 },
  { game: 'horseshoes', x: 4.2, z: -5.9, yaw: -0.75 },
];

export function createSuperyacht(): CityLocation {
  const builder = new SceneryBuilder();
  addHull(builder, createRandom(3));
  addSuperstructure(builder.withOrigin(0, 25.5));
  addFurniture(builder);
  KIOSKS.forEach((kiosk) => addKiosk(builder, kiosk));

  const storm = new Storm();
  const moonlight = createDirectionalLight('#c9d8f0', MOONLIGHT_INTENSITY, [4, 6, -8]);
  const root = new Group().add(
    storm.root,
    createSceneryGroup(builder, STERN_Z * 2 + 4),
    moonlight,
    new HemisphereLight('#a9bde0', '#d9d2cc', 1.5),
  );

  return {
    root,
    fog: new Fog(HORIZON_COLOR, 35, 150),
    period: Infinity,
    obstacles: builder.content.obstacles,
    kiosks: KIOSKS,
    clampPosition: clampToDeck,
    update({ timeSeconds }) {
      const weather = getWeather(timeSeconds, isReducedMotionEnabled());
      storm.update(weather);
      moonlight.intensity = MOONLIGHT_INTENSITY + weather.flash;
    },
    getCameraRoll: () => storm.root.rotation.z * CAMERA_ROLL_RATIO,
  };
}
