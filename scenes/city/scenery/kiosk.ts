import { TorusGeometry } from 'three';

import type { GeometryBuilder } from '../../engine/GeometryBuilder';
import type { GroundPoint, KioskGame } from '../protocol';
import { addAwning, BURGUNDY, CREAM, IRON, SIDES, WOOD } from './props';
import type { SceneryBuilder } from './SceneryBuilder';
import { addSign } from './sign';

export interface Kiosk extends GroundPoint {
  game: KioskGame;
  yaw: number;
}

export const KIOSK_HEIGHT = 3.7;
export const KIOSK_TITLES: Record<KioskGame, string> = { busy_road: 'Busy Road', horseshoes: 'Horseshoes' };
const KIOSK_COLORS: Record<KioskGame, string> = { busy_road: BURGUNDY, horseshoes: '#2f6b57' };

function addToyCar(builder: GeometryBuilder): void {
  builder.addBox([1.1, 0.28, 0.4], { position: [0, 0.26, 0], color: BURGUNDY });
  builder.addBox([0.55, 0.26, 0.36], { position: [-0.08, 0.52, 0], color: '#6c93c4' });
  for (const side of SIDES) {
    builder.addCylinder(0.14, 0.46, { position: [side * 0.33, 0.14, 0], rotation: [Math.PI / 2, 0, 0], color: IRON });
  }
}

function addHorseshoe(builder: GeometryBuilder): void {
  const geometry = new TorusGeometry(0.3, 0.08, 5, 12, Math.PI * 1.5);
  builder.addGeometry(geometry, { position: [0, 0.4, 0], rotation: [0, 0, Math.PI * 0.75], color: '#77524a' });
}

/** Adds the booth from which a member starts `kiosk.game`. */
export function addKiosk(parent: SceneryBuilder, kiosk: Kiosk): void {
  const builder = parent.withOrigin(kiosk.x, kiosk.z, kiosk.yaw);
  const { solid } = builder;
  const color = KIOSK_COLORS[kiosk.game];
  solid.addBox([2.1, 1.05, 1.4], { position: [0, 0.525, 0], color });
  solid.addBox([2.3, 0.09, 1.65], { position: [0, 1.08, 0.05], color: WOOD });
  solid.addBox([2.1, 1.7, 0.1], { position: [0, 1.9, -0.65], color });
  solid.addBox([2.3, 0.14, 1.3], { position: [0, 2.75, -0.15], color: CREAM });
  solid.addBox([2.4, 0.76, 0.1], { position: [0, 3.2, 0.2], color: CREAM });
  builder.emissive.addBox([1.9, 1.5, 0.02], { position: [0, 1.9, -0.58], color: '#ffd58a' });
  for (const side of SIDES) {
    solid.addBox([0.1, 1.7, 0.1], { position: [side, 1.9, 0.62], color: CREAM });
    solid.addBox([0.78, 0.62, 0.04], { position: [side * 0.48, 0.54, 0.71], color: CREAM });
  }
  addAwning(solid, 2.4, 2.82, 0.25, color);
  const addEmblem = kiosk.game === 'busy_road' ? addToyCar : addHorseshoe;
  addEmblem(solid.withTransform({ position: [0, 1.12, 0.4] }));
  addSign(builder, KIOSK_TITLES[kiosk.game], {
    position: [0, 3.2, 0.27],
    width: 2.3,
    height: 0.66,
    backgroundColor: color,
  });
  builder.addObstacle({ width: 2.2, depth: 1.5, height: KIOSK_HEIGHT });
  builder.withOrigin(0, 1.4).addLightPool(3.6);
}
