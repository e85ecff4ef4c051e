/** Scenery that fits one cell. Each function adds its model at the origin of `builder`. */
import { Color } from 'three';

import type { GeometryBuilder } from '../../engine/GeometryBuilder';
import { getRandomBetween, getRandomItem, type Random } from '../../engine/random';

const FOLIAGE_COLORS = ['#4f7d4c', '#4f7d4c', '#5f9152', '#7a9a4e', '#dd9343', '#c9703a'];

export function addTree(builder: GeometryBuilder, random: Random, crownHeight: number): void {
  const color = getRandomItem(random, FOLIAGE_COLORS);
  builder.addBox([0.22, 0.3, 0.22], { position: [0, 0.15, 0], color: '#77492c' });
  builder.addBox([0.72, crownHeight, 0.72], { position: [0, 0.28 + crownHeight / 2, 0], color });
  builder.addBox([0.44, 0.26, 0.44], {
    position: [0, 0.41 + crownHeight, 0],
    color: new Color(color).multiplyScalar(1.15),
  });
}

/** Adds a model that blocks its cell. All of them are low enough to leave the next row visible. */
export function addObstacle(builder: GeometryBuilder, random: Random): void {
  const choice = random();
  if (choice < 0.72) {
    addTree(builder, random, getRandomBetween(random, 0.4, 0.65));
  } else if (choice < 0.88) {
    addHayBale(builder);
  } else {
    builder.addBox([0.72, 0.32, 0.62], { position: [0, 0.16, 0], color: '#a7a3ad' });
    builder.addBox([0.44, 0.18, 0.42], { position: [0.06, 0.41, -0.03], color: '#bab6be' });
  }
}

export function addFlowers(builder: GeometryBuilder, random: Random, color: string): void {
  for (let index = 0; index < 3; index += 1) {
    const x = getRandomBetween(random, -0.4, 0.4);
    const z = getRandomBetween(random, -0.35, 0.35);
    builder.addBox([0.025, 0.1, 0.025], { position: [x, 0.05, z], color: '#5a7f42' });
    builder.addBox([0.085, 0.05, 0.085], { position: [x, 0.11, z], color });
  }
}

export function addFence(builder: GeometryBuilder): void {
  for (const x of [-0.375, -0.125, 0.125, 0.375]) {
    builder.addBox([0.12, 0.46, 0.04], { position: [x, 0.23, 0.03], color: '#fefaf0' });
  }
  for (const y of [0.14, 0.33]) {
    builder.addBox([1, 0.05, 0.04], { position: [0, y, 0], color: '#eadfca' });
  }
}

export function addDoghouse(builder: GeometryBuilder): void {
  builder.addBox([0.9, 0.62, 0.9], { position: [0, 0.31, 0], color: '#a63a44' });
  builder.addBox([0.63, 0.63, 0.89], { position: [0, 0.62, 0], rotation: [0, 0, Math.PI / 4], color: '#a63a44' });
  builder.addBox([0.46, 0.54, 0.02], { position: [0, 0.27, 0.455], color: '#fefaf0' });
  builder.addBox([0.36, 0.48, 0.02], { position: [0, 0.24, 0.465], color: '#2c1a0e' });
  for (const side of [-1, 1]) {
    builder.addBox([0.82, 0.07, 1.04], {
      position: [side * 0.27, 0.84, 0],
      rotation: [0, 0, (-side * Math.PI) / 4],
      color: '#5d4a48',
    });
  }
}

function addHayBale(builder: GeometryBuilder): void {
  builder.addBox([0.8, 0.42, 0.56], { position: [0, 0.21, 0], color: '#e6c067' });
  for (const x of [-0.2, 0.2]) {
    builder.addBox([0.04, 0.44, 0.58], { position: [x, 0.21, 0], color: '#a5723a' });
  }
}
