import { RingGeometry } from 'three';

import { getRandomItem, type Random } from '../../../engine/random';
import { addKiosk, type Kiosk } from '../../scenery/kiosk';
import {
  addBench,
  addCafeTable,
  addDisc,
  addRod,
  addStringLights,
  BURGUNDY,
  CREAM,
  FLAT_ROTATION,
  getAngles,
  getRange,
  IRON,
  SIDES,
} from '../../scenery/props';
import type { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { addStreetLamp, addStreetTree, STREET_LAMP_HEIGHT } from './street';

export const PLAZA_KIOSKS: Kiosk[] = [
  { game: 'busy_road', x: -4.5, z: -7.6, yaw: 0.35 },
  { game: 'horseshoes', x: 4.5, z: -7.6, yaw: -0.35 },
];

const STONE = '#cdb9b4';
const PAVING_COLORS = ['#a98f94', '#a1888f', '#b0969a', '#9d858f'];
const BORDER_COLORS = ['#99606a', '#8f5a66'];
const FLOWER_COLORS = ['#f2788a', '#ffd27a', '#fff1dc'];

function addPaving(builder: SceneryBuilder, random: Random): void {
  addDisc(builder.solid, 16.1, [0, 0.015, 0], '#7d6a7c');
  getRange(1.6, 15.2, 0.8).forEach((radius, ringIndex) => {
    const stoneCount = Math.round(radius * 5.5);
    const arc = (Math.PI * 2) / stoneCount - 0.045 / radius;
    for (const angle of getAngles(stoneCount, random())) {
      const color = getRandomItem(random, ringIndex % 5 === 3 ? BORDER_COLORS : PAVING_COLORS);
      const geometry = new RingGeometry(radius, radius + 0.755, 1, 1, angle, arc);
      builder.solid.addGeometry(geometry, { position: [0, 0.035, 0], rotation: FLAT_ROTATION, color });
    }
  });
  addDisc(builder.solid, 1.55, [0, 0.035, 0], '#8f5a66');
  for (const yaw of getAngles(5)) {
    const point = builder.solid.withTransform({ rotation: [0, yaw, 0] });
    point.addCylinder(0.42, 1.3, {
      position: [0, 0.04, -0.65],
      rotation: FLAT_ROTATION,
      scale: [1, 1, 0.04],
      topRadius: 0,
      segments: 4,
      color: '#e6c487',
    });
  }
}

function addFountain(builder: SceneryBuilder): void {
  const { solid, emissive } = builder;
  solid.addCylinder(2.7, 0.6, { position: [0, 0.3, 0], color: STONE, segments: 16 });
  addDisc(emissive, 2.35, [0, 0.62, 0], '#58aebf');
  solid.addCylinder(0.45, 2.6, { position: [0, 1.6, 0], topRadius: 0.15, color: STONE });
  for (const [radius, y, fallRadius, fallY] of [
    [1.35, 1.7, 1.95, 0.6],
    [0.7, 2.7, 1.1, 1.85],
  ] as const) {
    solid.addCylinder(0.3, 0.35, { position: [0, y, 0], topRadius: radius, color: STONE, segments: 12 });
    addDisc(emissive, radius - 0.12, [0, y + 0.19, 0], '#8fd8dc');
    for (const yaw of getAngles(12)) {
      const jet = emissive.withTransform({ rotation: [0, yaw, 0] });
      const crest = [(radius + fallRadius) / 2 + 0.08, y - 0.05, 0] as const;
      addRod(jet, [radius - 0.05, y + 0.18, 0], crest, 0.025, '#c9f0ee');
      addRod(jet, crest, [fallRadius, fallY, 0], 0.025, '#a5e0e3');
      jet.addSphere(0.1, { position: [fallRadius, fallY + 0.04, 0], color: '#e6faf6', segments: 5 });
    }
  }
  emissive.addSphere(0.2, { position: [0, 3.15, 0], scale: [1, 1.8, 1], color: '#d9f6f2' });
  builder.addLightPool(5, '#5fa9b8');
  builder.addObstacle({ radius: 2.7 });
}

function addParasolTable(builder: SceneryBuilder, color: string): void {
  addCafeTable(builder, color);
  builder.solid.addCylinder(0.03, 2, { position: [0, 1.8, 0], color: IRON, segments: 5 });
  builder.solid.addCylinder(1.5, 0.55, { position: [0, 2.75, 0], topRadius: 0, color, segments: 8 });
  builder.solid.addCylinder(1.5, 0.14, { position: [0, 2.41, 0], color: CREAM, segments: 8 });
}

function addFlowerBox(builder: SceneryBuilder, random: Random): void {
  builder.solid.addBox([2.2, 0.45, 0.7], { position: [0, 0.22, 0], color: STONE });
  for (const x of getRange(-0.8, 0.8, 0.32)) {
    builder.solid.addSphere(0.3, { position: [x, 0.55, 0], color: '#4a7d52', segments: 6 });
    const position = [x, 0.8 + random() * 0.08, (random() - 0.5) * 0.35] as const;
    builder.solid.addSphere(0.11, { position, color: getRandomItem(random, FLOWER_COLORS), segments: 5 });
  }
  builder.addObstacle({ width: 2.2, depth: 0.7 });
}

export function addPlaza(builder: SceneryBuilder, random: Random): void {
  addPaving(builder, random);
  addFountain(builder.withOrigin(0, -11.5));
  PLAZA_KIOSKS.forEach((kiosk) => addKiosk(builder, kiosk));
  builder.addLightPool(9, '#d9965c');

  const wireHeight = STREET_LAMP_HEIGHT - 0.1;
  addStringLights(builder, [-6.5, wireHeight + 0.1, -13], [6.5, wireHeight + 0.1, -13]);
  for (const side of SIDES) {
    for (const z of [-13, -4, 5]) {
      addStreetLamp(builder.withOrigin(side * 6.5, z));
    }
    addStringLights(builder, [side * 6.5, wireHeight, -13], [side * 6.5, wireHeight, -4]);
    addStringLights(builder, [side * 6.5, wireHeight, -4], [side * 6.5, wireHeight, 5]);
    addBench(builder.withOrigin(side * 6.6, -1.2, (-side * Math.PI) / 2));
    addFlowerBox(builder.withOrigin(side * 6.6, 2, Math.PI / 2), random);
    addFlowerBox(builder.withOrigin(side * 4.5, -15.2), random);
    addBench(builder.withOrigin(side * 5, 13, Math.PI));
    addStreetTree(builder.withOrigin(side * 10, -10), random);
    addStreetTree(builder.withOrigin(side * 10, 11), random);
    for (const z of [-5, 0, 5]) {
      addParasolTable(
        builder.withOrigin(side * (11.5 - Math.abs(z) * 0.2), z, random()),
        side < 0 ? BURGUNDY : '#2f6b57',
      );
    }
  }
}
