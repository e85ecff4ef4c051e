import { CircleGeometry, Group, Mesh, MeshBasicMaterial } from 'three';

import { getFlightPoint, type Aim } from '../rules/toss';

const DOT_COUNT = 12;
const GUIDE_HEIGHT = 0.17;
/** The guide ignores the wind and stops short of the landing point: judging both is the game. */
const FIRST_FLIGHT_FRACTION = 0.2;
const LAST_FLIGHT_FRACTION = 0.88;

interface AimGuide {
  group: Group;
  update(aim: Aim | null): void;
}

/** A dotted arrow on the ground, under the flight path. */
export function createAimGuide(): AimGuide {
  const material = new MeshBasicMaterial({ color: '#fffdf5' });
  const dotGeometry = new CircleGeometry(0.055, 14).rotateX(-Math.PI / 2);
  const arrowGeometry = new CircleGeometry(0.26, 3, Math.PI / 2).rotateX(-Math.PI / 2);
  const marks = Array.from({ length: DOT_COUNT }, () => new Mesh(dotGeometry, material));
  const arrow = new Mesh(arrowGeometry, new MeshBasicMaterial({ color: '#b3303f' }));
  const group = new Group().add(...marks, arrow);

  function update(aim: Aim | null): void {
    group.visible = aim !== null;
    if (aim === null) {
      return;
    }
    group.children.forEach((mark, index) => {
      const progress = FIRST_FLIGHT_FRACTION + (index / DOT_COUNT) * (LAST_FLIGHT_FRACTION - FIRST_FLIGHT_FRACTION);
      const point = getFlightPoint(aim, 0, progress);
      mark.position.set(point.lateral, GUIDE_HEIGHT, -point.distance);
      mark.rotation.y = -Math.atan2(point.lateral, point.distance);
    });
  }

  return { group, update };
}
