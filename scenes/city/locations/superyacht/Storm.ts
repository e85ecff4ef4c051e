import { Group, Mesh, MeshBasicMaterial } from 'three';

import { GeometryBuilder, type Triple } from '../../../engine/GeometryBuilder';
import { createRandom, getRandomBetween, getRandomItem, type Random } from '../../../engine/random';
import { addCloud } from '../../scenery/clouds';
import { addRod, getAngles } from '../../scenery/props';
import { createSky } from '../../scenery/sky';
import type { Weather } from '../../weather';
import { createRain } from './rain';
import { createSea } from './sea';

export const HORIZON_COLOR = '#4a5e70';
const CLOUD_LAYERS = [
  { distance: 210, height: 48, colors: ['#46536f', '#3f4b67'] },
  { distance: 180, height: 54, colors: ['#343f5a', '#2e3953'] },
  { distance: 150, height: 58, colors: ['#232d45', '#1f283e'] },
];
const BOLT_BRANCHES: Triple[][] = [
  [
    [24, 58, -190],
    [29, 44, -190],
    [22, 35, -190],
    [27, 27, -190],
    [19, 14, -190],
    [21, 0, -190],
  ],
  [
    [29, 44, -190],
    [37, 38, -190],
    [38, 28, -190],
  ],
  [
    [22, 35, -190],
    [14, 31, -190],
    [12, 24, -190],
  ],
];

function createStormClouds(random: Random): Mesh {
  const builder = new GeometryBuilder();
  for (const { distance, height, colors } of CLOUD_LAYERS) {
    for (const yaw of getAngles(20, random())) {
      const size = getRandomBetween(random, 9, 13);
      const position: Triple = [0, height + getRandomBetween(random, -7, 7), -distance - random() * 14];
      const cloud = builder
        .withTransform({ rotation: [0, yaw, 0] })
        .withTransform({ position, scale: [size, size * 0.8, 1] });
      addCloud(cloud, random, getRandomItem(random, colors));
    }
  }
  return new Mesh(builder.build(), new MeshBasicMaterial({ vertexColors: true, fog: false }));
}

function createBolt(material: MeshBasicMaterial): Mesh {
  const builder = new GeometryBuilder();
  BOLT_BRANCHES.forEach((points, branchIndex) => {
    const radius = branchIndex === 0 ? 0.6 : 0.28;
    points.forEach((start, index) => {
      const end = points[index + 1];
      if (end !== undefined) {
        addRod(builder, start, end, radius, '#fff4cf');
      }
    });
  });
  return new Mesh(builder.build(), material);
}

/** Everything around the yacht. It tilts while the deck stays level, so avatars and collisions need no rotation. */
export class Storm {
  readonly root = new Group();
  private readonly time = { value: 0 };
  private readonly flash = { value: 0 };
  private readonly boltMaterial = new MeshBasicMaterial({ vertexColors: true, fog: false, transparent: true });
  private readonly sky = createSky({
    horizonColor: HORIZON_COLOR,
    middleColor: '#36465e',
    zenithColor: '#182238',
    glowColor: '#939c9e',
    sunDirection: [0.13, 0.17, -1],
    sunRadius: 0,
    rayStrength: 0,
    starStrength: 0,
  });

  constructor() {
    const random = createRandom(8);
    this.root.add(
      this.sky.mesh,
      createSea(HORIZON_COLOR, this.time, this.flash),
      createStormClouds(random),
      createBolt(this.boltMaterial),
      createRain(random, this.time),
    );
  }

  update({ roll, pitch, flash, animationSeconds }: Weather): void {
    this.root.rotation.set(pitch, 0, roll);
    this.time.value = animationSeconds;
    this.flash.value = flash;
    this.sky.setFlash(flash * 0.4);
    this.boltMaterial.opacity = Math.min(flash * 2, 1);
  }
}
