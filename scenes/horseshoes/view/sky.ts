import {
  BackSide,
  Color,
  Float32BufferAttribute,
  Group,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  SphereGeometry,
} from 'three';

import { GeometryBuilder } from '../../engine/GeometryBuilder';

export const HORIZON_COLOR = '#f9cf94';

const SKY_RADIUS = 220;

/** A sunset gradient with the sun and clouds. */
export function createSky(): Group {
  const builder = new GeometryBuilder();
  builder.addSphere(9, { position: [-25, 14, -190], segments: 28, color: '#fff3c9' });
  for (const [x, y] of [
    [-36, 31],
    [8, 36],
    [42, 25],
    [-70, 22],
    [75, 34],
  ] as const) {
    const cloud = builder.withTransform({ position: [x, y, -170], scale: [1, 0.34, 0.3] });
    cloud.addSphere(8, { segments: 14, color: '#fbdcc6' });
    cloud.addSphere(6, { position: [8, -2, 0], segments: 14, color: '#f8cdb8' });
    cloud.addSphere(5.5, { position: [-8, -2.5, 0], segments: 14, color: '#f8cdb8' });
  }
  return new Group().add(
    new Mesh(createDomeGeometry(), new MeshBasicMaterial({ vertexColors: true, fog: false, side: BackSide })),
    new Mesh(builder.build(), new MeshBasicMaterial({ vertexColors: true, fog: false })),
  );
}

function createDomeGeometry(): SphereGeometry {
  const geometry = new SphereGeometry(SKY_RADIUS, 16, 64);
  const positions = geometry.getAttribute('position');
  const colors: number[] = [];
  for (let index = 0; index < positions.count; index += 1) {
    const elevation = positions.getY(index) / SKY_RADIUS;
    const color = new Color(HORIZON_COLOR)
      .lerp(new Color('#ec9f86'), MathUtils.smoothstep(elevation, 0.03, 0.14))
      .lerp(new Color('#7a6aa0'), MathUtils.smoothstep(elevation, 0.11, 0.32));
    colors.push(...color.toArray());
  }
  geometry.setAttribute('color', new Float32BufferAttribute(colors, 3));
  return geometry;
}
