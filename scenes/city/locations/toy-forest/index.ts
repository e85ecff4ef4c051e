import { Fog, Group, HemisphereLight } from 'three';

import { createRandom, type Random } from '../../../engine/random';
import type { GroundPoint } from '../../protocol';
import { addKiosk, type Kiosk } from '../../scenery/kiosk';
import { createDirectionalLight, enableStaticShadows } from '../../scenery/lights';
import { addBench } from '../../scenery/props';
import { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { createSceneryGroup } from '../../scenery/sceneryGroup';
import { createSky } from '../../scenery/sky';
import type { CityLocation } from '../CityLocation';
import { addGround, addVegetation, createClouds, MEADOW_RADIUS } from './landscape';
import { addPond } from './pond';
import { addBlockCastle, addLetterBlock, addMushroom, addPicnic, addToyTree, TOY_BLUE, TOY_RED } from './toys';
import { addTrack, Train } from './Train';

const HAZE_COLOR = '#d9dba6';
const KIOSKS: Kiosk[] = [
  { game: 'busy_road', x: -5.2, z: -8.2, yaw: 0.5 },
  { game: 'horseshoes', x: 5.2, z: -8.2, yaw: -0.5 },
];

function addLandmarks(builder: SceneryBuilder, random: Random): void {
  KIOSKS.forEach((kiosk) => addKiosk(builder, kiosk));
  addBlockCastle(builder.withOrigin(0, -22));
  addLetterBlock(builder.withOrigin(-7.2, -2.4, 1.1), 'H', TOY_RED);
  addLetterBlock(builder.withOrigin(-6.7, -3.7, 0.9), 'I', TOY_BLUE);
  addLetterBlock(builder.withOrigin(-7, -3.05, 1.2), '!', '#3c7a4c', 1.1);
  addMushroom(builder.withOrigin(2.7, -5.6), 0.85);
  addMushroom(builder.withOrigin(1.9, -5.9, 1), 0.5);
  addMushroom(builder.withOrigin(-2.7, -5.7), 0.6);
  addMushroom(builder.withOrigin(9, -2.5), 2.6);
  addMushroom(builder.withOrigin(8.5, 0.5), 1.3);
  addPicnic(builder.withOrigin(6, 3.6, 0.4));
  addBench(builder.withOrigin(-6, 2.6, 2));
  addToyTree(builder.withOrigin(-9.3, -6.5), random, 1.4);
  addToyTree(builder.withOrigin(-9, 1.5), random, 1.1);
  addToyTree(builder.withOrigin(9, -7.5), random, 1.2);
}

function clampToMeadow(position: GroundPoint): GroundPoint {
  const scale = Math.min(MEADOW_RADIUS / Math.hypot(position.x, position.z), 1);
  return { x: position.x * scale, z: position.z * scale };
}

export function createToyForest(): CityLocation {
  const random = createRandom(21);
  const builder = new SceneryBuilder();
  addGround(builder, random);
  addTrack(builder);
  const ducks = addPond(builder.withOrigin(0, -10.2), random);
  addLandmarks(builder, random);
  addVegetation(builder, random);
  // Daylight needs no light pools, and the kiosks' would overexpose the grass.
  builder.content.lightPools.length = 0;

  const train = new Train();
  const sunlight = createDirectionalLight('#ffe2ad', 2.1, [34, 44, -26]);
  enableStaticShadows(sunlight, 44);
  const sky = createSky({
    horizonColor: HAZE_COLOR,
    middleColor: '#b4c6ae',
    zenithColor: '#6fa3b0',
    glowColor: '#ffe39b',
    sunDirection: [0.03, 0.13, -1],
    sunRadius: 0.052,
    rayStrength: 0.5,
    starStrength: 0,
  });
  const root = new Group().add(
    sky.mesh,
    createSceneryGroup(builder, MEADOW_RADIUS * 2),
    createClouds(random),
    train.root,
    sunlight,
    createDirectionalLight('#fff0d9', 1.1, [-3, 3, 9]),
    new HemisphereLight('#dfeaf0', '#8a8a52', 1.3),
  );

  return {
    root,
    fog: new Fog(HAZE_COLOR, 26, 135),
    period: Infinity,
    obstacles: [...train.obstacles, ...builder.content.obstacles],
    kiosks: KIOSKS,
    clampPosition: clampToMeadow,
    update({ timeSeconds, frameSeconds }) {
      train.update(frameSeconds);
      ducks.rotation.y = timeSeconds * 0.25;
    },
  };
}
