import { Group, MathUtils, type Mesh } from 'three';

import { GeometryBuilder } from '../../engine/GeometryBuilder';
import { isReducedMotionEnabled } from '../../engine/motion';
import { createLitMesh } from '../../games/lighting';
import { MAX_WIND_SPEED, SCORING_RADII } from '../rules/toss';

const WINDSOCK_HEIGHT = 1.7;

interface Windsock {
  group: Group;
  update(windSpeed: number, frameSeconds: number): void;
}

/** The stake, standing in one ring per scoring radius. */
export function createStake(): Mesh {
  const builder = new GeometryBuilder();
  const rings = [
    { radius: SCORING_RADII.close + 0.04, color: '#fefaf0' },
    { radius: SCORING_RADII.close, color: '#5b7fa8' },
    { radius: SCORING_RADII.leaner, color: '#fefaf0' },
    { radius: SCORING_RADII.ringer, color: '#efc05e' },
  ];
  rings.forEach(({ radius, color }, index) => {
    builder.addCylinder(radius, 0.004, { position: [0, 0.034 + index * 0.004, 0], segments: 40, color });
  });
  builder.addCylinder(0.04, 0.75, { position: [0, 0.375, 0], color: '#4a4652' });
  builder.addCylinder(0.045, 0.14, { position: [0, 0.68, 0], color: '#b3303f' });
  builder.addSphere(0.06, { position: [0, 0.78, 0], color: '#f0d98c' });
  return createLitMesh(builder.build());
}

/** A windsock that hangs in calm air and rises downwind as the wind grows. */
export function createWindsock(): Windsock {
  const poleBuilder = new GeometryBuilder();
  poleBuilder.addCylinder(0.035, WINDSOCK_HEIGHT, { position: [0, WINDSOCK_HEIGHT / 2, 0], color: '#fefaf0' });
  poleBuilder.addSphere(0.07, { position: [0, WINDSOCK_HEIGHT, 0], color: '#f0d98c' });

  const sockBuilder = new GeometryBuilder();
  for (let index = 0; index < 5; index += 1) {
    sockBuilder.addCylinder(0.17 - (index + 1) * 0.02, 0.2, {
      topRadius: 0.17 - index * 0.02,
      position: [0, -0.14 - index * 0.2, 0],
      color: index % 2 === 0 ? '#d9532f' : '#fefaf0',
    });
  }
  const sock = createLitMesh(sockBuilder.build());
  sock.position.set(0, WINDSOCK_HEIGHT - 0.1, 0.15);

  const group = new Group().add(createLitMesh(poleBuilder.build()), sock);
  group.position.set(2.4, 0, -8.6);
  let animationSeconds = 0;

  function update(windSpeed: number, frameSeconds: number): void {
    animationSeconds += isReducedMotionEnabled() ? 0 : frameSeconds;
    const lift = Math.sign(windSpeed) * Math.sqrt(Math.abs(windSpeed) / MAX_WIND_SPEED) * (Math.PI / 2);
    sock.rotation.z = MathUtils.damp(
      sock.rotation.z,
      lift * (1 + Math.sin(animationSeconds * 7) * 0.1),
      5,
      frameSeconds,
    );
  }

  return { group, update };
}
