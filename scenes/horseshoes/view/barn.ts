import { ExtrudeGeometry, Shape, Vector2 } from 'three';

import type { GeometryBuilder } from '../../engine/GeometryBuilder';

const DEPTH = 7;
const TRIM_COLOR = '#fefaf0';
/** The right half of the gambrel roof, from the eave to the ridge. */
const ROOF_SEGMENTS = [
  [new Vector2(3, 3), new Vector2(2, 4.9)],
  [new Vector2(2, 4.9), new Vector2(0, 5.9)],
] as const;

/** Adds a red barn with a silo. Its front wall is at z = 0. */
export function addBarn(builder: GeometryBuilder): void {
  const rightOutline = [new Vector2(3, 0), ...ROOF_SEGMENTS.map(([start]) => start)];
  const leftOutline = rightOutline.map((point) => new Vector2(-point.x, point.y)).reverse();
  const outline = new Shape([...rightOutline, ROOF_SEGMENTS[1][1], ...leftOutline]);
  builder.addGeometry(new ExtrudeGeometry(outline, { depth: DEPTH, bevelEnabled: false }), {
    position: [0, 0, -DEPTH],
    color: '#ad3a3f',
  });

  for (const side of [-1, 1]) {
    for (const [start, end] of ROOF_SEGMENTS) {
      const center = start.clone().lerp(end, 0.5);
      const slope = builder.withTransform({
        position: [side * center.x, center.y, 0],
        rotation: [0, 0, side * end.clone().sub(start).angle()],
      });
      const length = start.distanceTo(end) + 0.2;
      slope.addBox([length, 0.16, DEPTH + 0.4], { position: [0, 0, -DEPTH / 2], color: '#5a4f5c' });
      slope.addBox([length, 0.22, 0.08], { position: [0, 0, 0.24], color: TRIM_COLOR });
    }
    builder.addBox([0.18, 3, 0.18], { position: [side * 2.95, 1.5, 0], color: TRIM_COLOR });
    addDoor(builder.withTransform({ position: [side * 0.75, 1.25, 0.05] }));
  }
  builder.addBox([1.2, 1.2, 0.1], { position: [0, 4, 0.03], color: TRIM_COLOR });
  builder.addBox([0.92, 0.92, 0.1], { position: [0, 4, 0.06], color: '#ffd76e' });

  builder.addCylinder(1.2, 5.8, { position: [4.4, 2.9, -2], segments: 14, color: '#d9d2c8' });
  builder.addSphere(1.25, { position: [4.4, 5.8, -2], segments: 14, color: '#8b93a6' });
}

function addDoor(builder: GeometryBuilder): void {
  builder.addBox([1.5, 2.5, 0.06], { color: TRIM_COLOR });
  builder.addBox([1.24, 2.24, 0.08], { color: '#8b2e3c' });
  for (const tilt of [-0.5, 0.5]) {
    builder.addBox([0.12, 2.55, 0.1], { rotation: [0, 0, tilt], color: TRIM_COLOR });
  }
}
