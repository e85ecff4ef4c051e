import { Color, PlaneGeometry } from 'three';

import { getRandomItem, type Random } from '../../../engine/random';
import { addAwning, addCafeTable, BURGUNDY, CREAM, getAngles, getRange, IRON, SIDES } from '../../scenery/props';
import type { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { addSign } from '../../scenery/sign';

export const LOT_WIDTH = 9.6;
const GROUND_FLOOR_HEIGHT = 4.2;
const FLOOR_HEIGHT = 2.5;
const WINDOW_GEOMETRY = new PlaneGeometry(0.85, 1.35);
const LOW_RISE_COLORS = ['#b5625c', '#c98a66', '#8f5f80', '#d1a582', '#6f7aa6'];
const TOWER_COLORS = ['#55548f', '#4a4a82', '#67598f', '#5a6499'];
const LIT_WINDOW_COLORS = ['#ffdf94', '#ffd27a', '#ffeab8', '#f9b968'];
const SHOP_COLORS = [BURGUNDY, '#2f6b57', '#34508a', '#c9822f'];

function addWindows(builder: SceneryBuilder, random: Random, width: number, bottom: number, floorCount: number): void {
  const halfSpan = Math.floor((width - 2) / 1.8) * 0.9;
  for (const yaw of getAngles(4)) {
    const facade = builder.emissive.withTransform({ rotation: [0, yaw, 0] });
    for (const floorIndex of getRange(0, floorCount - 1, 1)) {
      for (const x of getRange(-halfSpan, halfSpan, 1.8)) {
        const color = random() < 0.55 ? getRandomItem(random, LIT_WINDOW_COLORS) : '#332f5c';
        const y = bottom + (floorIndex + 0.5) * FLOOR_HEIGHT;
        facade.addGeometry(WINDOW_GEOMETRY, { position: [x, y, width / 2 + 0.06], color });
      }
    }
  }
}

/** Adds a stack of floors with a cornice, and returns the height of its roof. */
function addTier(
  builder: SceneryBuilder,
  random: Random,
  tier: { width: number; bottom: number; floorCount: number; color: string },
): number {
  const { width, bottom, floorCount, color } = tier;
  const height = floorCount * FLOOR_HEIGHT + 0.4;
  const trimColor = new Color(color).lerp(new Color(CREAM), 0.18);
  builder.walls.addBox([width, height, width], { position: [0, bottom + height / 2, 0], color });
  builder.walls.addBox([width + 0.4, 0.35, width + 0.4], { position: [0, bottom + height, 0], color: trimColor });
  addWindows(builder, random, width, bottom, floorCount);
  return bottom + height;
}

function addWaterTank(builder: SceneryBuilder, roofHeight: number): void {
  builder.walls.addCylinder(0.6, 0.9, { position: [0, roofHeight + 0.45, 0], color: IRON, segments: 4 });
  builder.walls.addCylinder(0.9, 1.5, { position: [0, roofHeight + 1.6, 0], color: '#7d5648' });
  builder.walls.addCylinder(1.05, 0.6, { position: [0, roofHeight + 2.65, 0], topRadius: 0, color: IRON });
}

/** Adds a building on the lot at the origin. One with more than 6 floors is a tower with setbacks and a spire. */
export function addBuilding(builder: SceneryBuilder, random: Random, floorCount: number): void {
  const isTower = floorCount > 6;
  const color = getRandomItem(random, isTower ? TOWER_COLORS : LOW_RISE_COLORS);
  builder.solid.addBox([LOT_WIDTH, GROUND_FLOOR_HEIGHT, LOT_WIDTH], {
    position: [0, GROUND_FLOOR_HEIGHT / 2, 0],
    color,
  });
  builder.addObstacle({ width: LOT_WIDTH, depth: LOT_WIDTH, height: GROUND_FLOOR_HEIGHT + floorCount * FLOOR_HEIGHT });

  const base = { width: LOT_WIDTH - 0.4, bottom: GROUND_FLOOR_HEIGHT, color };
  if (!isTower) {
    const roofHeight = addTier(builder, random, { ...base, floorCount });
    if (floorCount > 1 && random() < 0.5) {
      addWaterTank(builder.withOrigin(2, 2), roofHeight);
    }
    return;
  }
  let bottom = addTier(builder, random, { ...base, floorCount: floorCount - 3 });
  bottom = addTier(builder, random, { width: 6.4, bottom, floorCount: 2, color });
  bottom = addTier(builder, random, { width: 3.9, bottom, floorCount: 1, color });
  builder.walls.addCylinder(1.5, 2, { position: [0, bottom + 1, 0], topRadius: 0.4, color, segments: 8 });
  builder.walls.addCylinder(0.3, 4, { position: [0, bottom + 4, 0], topRadius: 0, color, segments: 5 });
  builder.emissive.addSphere(0.4, { position: [0, bottom + 2.2, 0], color: '#ffe9ad' });
}

/** Adds a shop front on the +z face of the lot at the origin. A `cafeName` gives it a sign and tables. */
export function addShopFront(lot: SceneryBuilder, random: Random, cafeName?: string): void {
  const builder = lot.withOrigin(0, LOT_WIDTH / 2);
  const color = getRandomItem(random, SHOP_COLORS);
  builder.solid.addBox([8.6, 3.1, 0.16], { position: [0, 1.55, 0], color: IRON });
  for (const x of [-3.3, -1.75, 1.75, 3.3]) {
    builder.emissive.addBox([1.4, 1.9, 0.04], {
      position: [x, 1.65, 0.1],
      color: getRandomItem(random, LIT_WINDOW_COLORS),
    });
    builder.solid.addBox([1.4, 0.06, 0.05], { position: [x, 2, 0.14], color: IRON });
  }
  builder.solid.addBox([1.3, 2.5, 0.06], { position: [0, 1.25, 0.1], color });
  builder.emissive.addBox([0.8, 1.1, 0.04], { position: [0, 1.65, 0.14], color: '#ffdf94' });
  addAwning(builder.solid, 8.6, 3.45, 0, color);
  builder.withOrigin(0, 1.5).addLightPool(5);

  if (cafeName !== undefined) {
    addSign(builder, cafeName, { position: [0, 4.05, 0.2], width: 5.6, height: 1.05, backgroundColor: color });
    SIDES.forEach((side) => addCafeTable(builder.withOrigin(side * 2.7, 1.4), color));
  }
}
