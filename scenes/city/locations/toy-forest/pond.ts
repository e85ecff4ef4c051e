import { Group, Mesh } from 'three';

import { GeometryBuilder } from '../../../engine/GeometryBuilder';
import { getRandomBetween, type Random } from '../../../engine/random';
import { addDisc, addRing, getAngles, IRON, SIDES } from '../../scenery/props';
import type { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { createSolidMaterial } from '../../scenery/sceneryGroup';

const POND_RADIUS = 3.1;

function createDucks(): Mesh {
  const builder = new GeometryBuilder();
  [1, 0.6, 0.6].forEach((size, index) => {
    const duck = builder
      .withTransform({ rotation: [0, -index * 0.5, 0] })
      .withTransform({ position: [-1.7, 0.1, 0], scale: [size, size, size] });
    duck.addSphere(0.34, { position: [0, 0.12, 0], scale: [1, 0.8, 1.35], color: '#ffd550' });
    duck.addSphere(0.22, { position: [0, 0.5, 0.26], color: '#ffd550' });
    duck.addBox([0.18, 0.06, 0.2], { position: [0, 0.46, 0.5], color: '#ee7f33' });
    SIDES.forEach((side) => duck.addSphere(0.035, { position: [side * 0.15, 0.57, 0.39], color: IRON, segments: 4 }));
  });
  return new Mesh(builder.build(), createSolidMaterial());
}

/** Adds the pond and returns its ducks, which swim in a circle when they are rotated about the vertical axis. */
export function addPond(builder: SceneryBuilder, random: Random): Mesh {
  const { solid } = builder;
  addDisc(solid, POND_RADIUS + 0.45, [0, 0.05, 0], '#dcc48e');
  addDisc(solid, POND_RADIUS, [0, 0.07, 0], '#72bfcb');
  addDisc(solid, POND_RADIUS - 0.7, [0, 0.085, 0], '#55a7c0');
  addRing(solid, 1.1, 0.05, 0.1, '#b6e2e2');
  for (const angle of getAngles(24)) {
    const [x, z] = [Math.cos(angle) * (POND_RADIUS + 0.1), Math.sin(angle) * (POND_RADIUS + 0.1)];
    const radius = getRandomBetween(random, 0.18, 0.34);
    solid.addSphere(radius, { position: [x, 0.08, z], scale: [1.2, 0.7, 1], color: '#c9bfae', segments: 6 });
    if (z < -1 && random() < 0.7) {
      solid.addCylinder(0.02, 1, { position: [x * 0.9, 0.5, z * 0.9], color: '#3c7a4c', segments: 3 });
      solid.addCylinder(0.06, 0.28, { position: [x * 0.9, 1, z * 0.9], color: '#7a4a2b', segments: 5 });
    }
  }
  for (const angle of [0.7, 2.2, 2.6, 5]) {
    const [x, z] = [Math.cos(angle) * 2.45, Math.sin(angle) * 2.45];
    addDisc(solid, 0.3, [x, 0.11, z], '#4f9a58');
    solid.addSphere(0.1, { position: [x, 0.17, z], color: '#f7a8b8', segments: 5 });
  }
  builder.addObstacle({ radius: POND_RADIUS + 0.2, height: 0 });

  const ducks = createDucks();
  builder.addObject(new Group().add(ducks));
  return ducks;
}
