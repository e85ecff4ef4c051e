import { Fog, Group, HemisphereLight, MathUtils } from 'three';

import type { Obstacle } from '../../collision';
import { getDistance, getNearestCopy } from '../../coordinates';
import type { GroundPoint } from '../../protocol';
import { createDirectionalLight } from '../../scenery/lights';
import { createSceneryGroup } from '../../scenery/sceneryGroup';
import { createSky } from '../../scenery/sky';
import type { CityLocation } from '../CityLocation';
import { createBlock } from './blocks';
import { BLOCK_INDEXES, BLOCK_PITCH, CITY_PERIOD } from './grid';
import { PLAZA_KIOSKS } from './plaza';
import { createSkyline } from './skyline';
import { Traffic } from './Traffic';

const FOG_COLOR = '#7c5688';
/** Between these distances a block rises out of the fog, so none appears suddenly. */
const FULL_HEIGHT_DISTANCE = 85;
const MAX_BLOCK_DISTANCE = 135;

interface BlockCopy {
  group: Group;
  center: GroundPoint;
}

/** Builds each distinct block once and four copies of it, which together tile a square of 2 * CITY_PERIOD. */
function createBlocks(): { copies: BlockCopy[]; obstacles: Obstacle[] } {
  const copies: BlockCopy[] = [];
  const obstacles: Obstacle[] = [];
  for (const column of BLOCK_INDEXES) {
    for (const row of BLOCK_INDEXES) {
      const [x, z] = [column * BLOCK_PITCH, row * BLOCK_PITCH];
      const builder = createBlock(column, row);
      const group = createSceneryGroup(builder, BLOCK_PITCH);
      obstacles.push(
        ...builder.content.obstacles.map((obstacle) => ({ ...obstacle, x: obstacle.x + x, z: obstacle.z + z })),
      );
      for (const copyX of [x, x + CITY_PERIOD]) {
        for (const copyZ of [z, z + CITY_PERIOD]) {
          copies.push({ group: group.clone(), center: { x: copyX, z: copyZ } });
        }
      }
    }
  }
  return { copies, obstacles };
}

function positionBlock({ group, center }: BlockCopy, viewerPosition: GroundPoint): void {
  const position = getNearestCopy(center, viewerPosition, CITY_PERIOD * 2);
  const distance = getDistance(position, viewerPosition);
  group.position.set(position.x, 0, position.z);
  group.visible = distance < MAX_BLOCK_DISTANCE;
  group.scale.y = Math.max(1 - MathUtils.smoothstep(distance, FULL_HEIGHT_DISTANCE, MAX_BLOCK_DISTANCE), 0.01);
}

export function createEndlessCity(): CityLocation {
  const { copies, obstacles } = createBlocks();
  const traffic = new Traffic();
  const skyline = createSkyline(FOG_COLOR);
  const sky = createSky({
    horizonColor: '#e8906c',
    middleColor: '#96588a',
    zenithColor: '#282a58',
    glowColor: '#ffb877',
    sunDirection: [0, 0.135, -1],
    sunRadius: 0.062,
    rayStrength: 0,
    starStrength: 0.9,
  });
  const root = new Group().add(
    sky.mesh,
    skyline,
    traffic.root,
    new HemisphereLight('#aaa3dc', '#8a6670', 1.5),
    createDirectionalLight('#ff9f6b', 1.5, [4, 3, -8]),
    createDirectionalLight('#d9bfd0', 0.75, [-5, 3, 8]),
    ...copies.map(({ group }) => group),
  );

  return {
    root,
    fog: new Fog(FOG_COLOR, 28, 135),
    period: CITY_PERIOD,
    obstacles: [...traffic.obstacles, ...obstacles],
    kiosks: PLAZA_KIOSKS,
    clampPosition: (position) => position,
    update(frame) {
      traffic.update(frame);
      skyline.position.set(frame.viewerPosition.x, 0, frame.viewerPosition.z);
      copies.forEach((copy) => positionBlock(copy, frame.viewerPosition));
    },
  };
}
