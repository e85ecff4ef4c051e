import { TorusGeometry } from 'three';

import { addRod, getAngles, getRange, SIDES } from '../../scenery/props';
import type { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { addSign } from '../../scenery/sign';
import { HULL_WHITE, NAVY } from './hull';

const DECK_HEIGHT = 2.9;
const LOWER_DECK = { width: 8.4, length: 14, z: 0 };
const DECKS = [LOWER_DECK, { width: 7, length: 10.5, z: 0.6 }, { width: 5.2, length: 6.5, z: 1.2 }];

function addCabinDeck(parent: SceneryBuilder, { width, length, z }: typeof LOWER_DECK, bottom: number): void {
  const builder = parent.withOrigin(0, z);
  const windowY = bottom + 1.65;
  builder.walls.addBox([width, DECK_HEIGHT, length], { position: [0, bottom + DECK_HEIGHT / 2, 0], color: HULL_WHITE });
  builder.walls.addBox([width + 0.06, 1.4, length + 0.06], { position: [0, windowY, 0], color: NAVY });
  builder.walls.addBox([width + 1, 0.22, length + 1], { position: [0, bottom + DECK_HEIGHT, 0], color: HULL_WHITE });
  builder.walls.addCylinder(width / 2 + 0.5, 0.2, {
    position: [0, bottom + DECK_HEIGHT, -length / 2 - 0.5],
    scale: [1, 1, 0.4],
    color: HULL_WHITE,
    segments: 20,
  });
  for (const x of getRange(-width / 2 + 0.8, width / 2 - 0.8, (width - 1.6) / Math.round(width / 1.6))) {
    builder.emissive.addBox([0.95, 1, length + 0.14], { position: [x, windowY, 0], color: '#ffd489' });
  }
  for (const windowZ of getRange(-length / 2 + 1, length / 2 - 0.9, 1.5)) {
    builder.emissive.addBox([width + 0.14, 1, 1.15], { position: [0, windowY, windowZ], color: '#ffd489' });
  }
}

function addLifeRing(builder: SceneryBuilder): void {
  getAngles(8).forEach((angle, index) => {
    builder.walls.addGeometry(new TorusGeometry(0.3, 0.09, 6, 3, Math.PI / 4), {
      position: [0, 0.55, 0.1],
      rotation: [0, 0, angle],
      color: index % 2 === 0 ? '#e0503c' : HULL_WHITE,
    });
  });
}

export function addSuperstructure(builder: SceneryBuilder): void {
  DECKS.forEach((deck, index) => addCabinDeck(builder, deck, index * DECK_HEIGHT));
  const roof = DECKS.length * DECK_HEIGHT;
  builder.walls.addCylinder(0.35, 4, { position: [0, roof + 2, 1.5], topRadius: 0.1, color: HULL_WHITE });
  addRod(builder.walls, [-1.6, roof + 2.6, 1.5], [1.6, roof + 2.6, 1.5], 0.09, HULL_WHITE);
  builder.emissive.addSphere(0.16, { position: [0, roof + 4.1, 1.5], color: '#ff6b5e' });

  const front = builder.withOrigin(0, -LOWER_DECK.length / 2, Math.PI);
  addSign(front, 'Second Wind', {
    position: [0, DECK_HEIGHT + 0.55, -1.1],
    width: 3.6,
    height: 0.7,
    backgroundColor: NAVY,
  });
  for (const side of SIDES) {
    builder.walls.addSphere(0.7, { position: [side * 1.6, roof + 0.7, 2], color: HULL_WHITE, segments: 10 });
    addLifeRing(front.withOrigin(side * 3, 0));
    builder.withOrigin(0, side * (LOWER_DECK.length / 2 + 1)).addLightPool(6);
    getRange(-5, 5, 5).forEach((z) => builder.withOrigin(side * 5, z).addLightPool(3.5));
  }
  builder.addObstacle({ width: LOWER_DECK.width, depth: LOWER_DECK.length, height: roof });
}
