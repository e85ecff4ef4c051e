import { Group, MathUtils, OctahedronGeometry, type BufferGeometry } from 'three';

import { GeometryBuilder } from '../../engine/GeometryBuilder';
import { isReducedMotionEnabled } from '../../engine/motion';
import { createLitMesh } from '../../games/lighting';
import { getHopProgress, getPlayerPosition, type BusyRoadState, type Direction } from '../rules/game';
import { getLane } from '../rules/lanes';
import { ROAD_HEIGHT } from './ground';

const COAT_COLOR = '#e8a850';
const LIGHT_COLOR = '#fbeed2';
const HOP_HEIGHT = 0.42;
const TUMBLE_SECONDS = 0.55;
const HEADINGS: Record<Direction, number> = { backward: 0, right: Math.PI / 2, forward: Math.PI, left: -Math.PI / 2 };

interface Dog {
  group: Group;
  update(state: BusyRoadState, isPreview: boolean, frameSeconds: number): void;
}

/** The player's character. At heading 0 it faces +z, toward the camera. */
export function createDog(): Dog {
  const tail = createLitMesh(createTailGeometry());
  tail.position.set(0, 0.46, -0.3);
  const body = new Group().add(createLitMesh(createBodyGeometry()), tail);
  const stars = createLitMesh(createStarsGeometry());
  stars.position.set(0, 1.05, 0.15);
  const group = new Group().add(body, stars);
  let animationSeconds = 0;
  let secondsSinceCollision = 0;

  function update(state: BusyRoadState, isPreview: boolean, frameSeconds: number): void {
    animationSeconds += isReducedMotionEnabled() ? 0 : frameSeconds;
    secondsSinceCollision = state.isOver ? secondsSinceCollision + frameSeconds : 0;

    // After a collision the dog bounces clear of the vehicle, toward the camera, and sits there dazed.
    const tumbleProgress = Math.min(secondsSinceCollision / TUMBLE_SECONDS, 1);
    const position = getPlayerPosition(state);
    const row = MathUtils.lerp(position.row, Math.round(position.row) - 0.72, tumbleProgress);
    const hopArc = state.isOver ? 0 : Math.sin(getHopProgress(state) * Math.PI);
    const groundHeight = getLane(state.seed, Math.round(row)).kind === 'grass' ? 0 : ROAD_HEIGHT;
    group.position.set(position.column, groundHeight + hopArc * HOP_HEIGHT + Math.sin(tumbleProgress * Math.PI), -row);

    const heading = isPreview || state.isOver ? HEADINGS.backward : HEADINGS[state.facing];
    const turn = MathUtils.euclideanModulo(heading - body.rotation.y + Math.PI, 2 * Math.PI) - Math.PI;
    body.rotation.y += turn * (1 - Math.exp(-22 * frameSeconds));
    body.rotation.z = tumbleProgress * Math.sin(animationSeconds * 4) * 0.12;
    body.scale.y = 1 + hopArc * 0.14 + Math.sin(animationSeconds * 5) * 0.015;
    tail.rotation.z = state.isOver ? 0 : Math.sin(animationSeconds * 14) * 0.5;
    stars.visible = tumbleProgress === 1;
    stars.rotation.y = animationSeconds * 3;
  }

  return { group, update };
}

function createBodyGeometry(): BufferGeometry {
  const builder = new GeometryBuilder();
  builder.addBox([0.38, 0.32, 0.62], { position: [0, 0.35, -0.03], color: COAT_COLOR });
  builder.addBox([0.39, 0.1, 0.24], { position: [0, 0.465, -0.14], color: '#c4803a' });
  builder.addBox([0.22, 0.2, 0.02], { position: [0, 0.32, 0.285], color: LIGHT_COLOR });
  builder.addBox([0.42, 0.08, 0.34], { position: [0, 0.49, 0.18], color: '#b0303f' });
  builder.addBox([0.42, 0.36, 0.36], { position: [0, 0.7, 0.23], color: COAT_COLOR });
  builder.addBox([0.08, 0.25, 0.365], { position: [0, 0.76, 0.235], color: LIGHT_COLOR });
  builder.addBox([0.22, 0.15, 0.16], { position: [0, 0.61, 0.47], color: LIGHT_COLOR });
  builder.addBox([0.1, 0.07, 0.05], { position: [0, 0.665, 0.55], color: '#2c1a0e' });
  builder.addBox([0.08, 0.08, 0.03], { position: [0, 0.52, 0.53], color: '#e2737a' });
  for (const side of [-1, 1]) {
    builder.addBox([0.06, 0.07, 0.02], { position: [side * 0.115, 0.77, 0.415], color: '#2c1a0e' });
    builder.addBox([0.08, 0.3, 0.2], {
      position: [side * 0.255, 0.71, 0.2],
      rotation: [0, 0, side * 0.18],
      color: '#93552a',
    });
    for (const z of [-0.25, 0.19]) {
      builder.addBox([0.12, 0.18, 0.13], { position: [side * 0.12, 0.14, z], color: COAT_COLOR });
      builder.addBox([0.13, 0.06, 0.16], { position: [side * 0.12, 0.03, z + 0.01], color: LIGHT_COLOR });
    }
  }
  return builder.build();
}

function createTailGeometry(): BufferGeometry {
  const builder = new GeometryBuilder();
  const tail = builder.withTransform({ rotation: [-0.5, 0, 0] });
  tail.addBox([0.09, 0.22, 0.09], { position: [0, 0.11, 0], color: COAT_COLOR });
  tail.addBox([0.09, 0.09, 0.09], { position: [0, 0.265, 0], color: LIGHT_COLOR });
  return builder.build();
}

function createStarsGeometry(): BufferGeometry {
  const builder = new GeometryBuilder();
  for (let index = 0; index < 5; index += 1) {
    const orbit = builder.withTransform({ rotation: [0, (index / 5) * 2 * Math.PI, 0] });
    orbit.addGeometry(new OctahedronGeometry(0.075), { position: [0.34, 0, 0], color: '#ffe66b' });
  }
  return builder.build();
}
