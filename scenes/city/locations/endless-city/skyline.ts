import { Mesh, MeshBasicMaterial, PlaneGeometry } from 'three';

import { GeometryBuilder } from '../../../engine/GeometryBuilder';
import { createRandom, getRandomBetween } from '../../../engine/random';
import { addDisc, getAngles, getRange } from '../../scenery/props';

const SKYLINE_RADIUS = 190;

/** Creates a ring of silhouettes that hides the end of the drawn blocks. It follows the viewer. */
export function createSkyline(fogColor: string): Mesh {
  const builder = new GeometryBuilder();
  const random = createRandom(11);
  const windowGeometry = new PlaneGeometry(0.6, 1.1);
  addDisc(builder, SKYLINE_RADIUS + 10, [0, -1, 0], fogColor);
  for (const yaw of getAngles(130)) {
    const facade = builder
      .withTransform({ rotation: [0, yaw, 0] })
      .withTransform({ position: [0, 0, -SKYLINE_RADIUS + random() * 6] });
    const sunsetWeight = Math.max(Math.cos(yaw), 0) ** 40;
    const height = getRandomBetween(random, 16, 52 - 28 * sunsetWeight);
    facade.addGeometry(new PlaneGeometry(10, height), { position: [0, height / 2 - 1, 0], color: fogColor });
    facade.addGeometry(new PlaneGeometry(5, 4), { position: [0, height, 0], color: fogColor });
    for (const y of getRange(6, height - 4, 3)) {
      for (const x of [-3, -1, 1, 3].filter(() => random() < 0.3)) {
        facade.addGeometry(windowGeometry, { position: [x, y, 0.5], color: '#f0bf94' });
      }
    }
  }
  return new Mesh(builder.build(), new MeshBasicMaterial({ vertexColors: true, fog: false }));
}
