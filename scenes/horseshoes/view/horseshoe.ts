import { Group, MathUtils, OctahedronGeometry, TorusGeometry, Vector3, type BufferGeometry, type Mesh } from 'three';

import { GeometryBuilder } from '../../engine/GeometryBuilder';
import { createLitMesh } from '../../games/lighting';
import { FLIGHT_STEP_COUNT, type Phase } from '../rules/game';
import { getFlightPoint, type Aim, type TossConditions } from '../rules/toss';

const RADIUS = 0.22;
const ARC_RADIANS = 1.5 * Math.PI;
const RESTING_HEIGHT = 0.09;
const SETTLE_STEP_COUNT = 12;
const BURST_STEP_COUNT = 40;
const RESTING_AIM = { direction: 0, power: 0 };

type LandedPhase = Extract<Phase, { name: 'landed' }>;

interface Horseshoe {
  group: Group;
  update(phase: Phase, conditions: TossConditions, pendingAim: Aim | null): void;
}

/** The horseshoe in play, with the particles of its landing: gold for a ringer, sand otherwise. */
export function createHorseshoe(): Horseshoe {
  const shoe = createLitMesh(createShoeGeometry());
  const sandBurst = createLitMesh(createBurstGeometry('#f1ddb0'));
  const goldBurst = createLitMesh(createBurstGeometry('#ffd84a'));

  function updateAiming(aim: Aim): void {
    const { height } = getFlightPoint(aim, 0, 0);
    shoe.position.set(-aim.direction * 0.15, height, aim.power * 0.35);
    shoe.rotation.set(0.35 - aim.power * 0.4, -aim.direction * 0.4, 0);
  }

  function updateFlying(aim: Aim, windSpeed: number, progress: number): void {
    const point = getFlightPoint(aim, windSpeed, progress);
    shoe.position.set(point.lateral, point.height + RESTING_HEIGHT * progress, -point.distance);
    shoe.rotation.set(progress * 2 * Math.PI, 0, 0);
  }

  function updateLanded({ aim, result, stepCount }: LandedPhase, { stake, windSpeed }: TossConditions): void {
    updateFlying(aim, windSpeed, 1);
    const progress = MathUtils.smoothstep(stepCount, 0, SETTLE_STEP_COUNT);
    if (result === 'ringer') {
      shoe.position.lerp(new Vector3(stake.lateral, RESTING_HEIGHT, -stake.distance), progress);
      shoe.rotation.set(0, progress * 2.2 * Math.PI, 0);
    } else if (result === 'leaner') {
      shoe.position.lerp(new Vector3(stake.lateral, 0.24, 0.17 - stake.distance), progress);
      shoe.rotation.set(progress * 1.05, 0, 0);
    } else {
      shoe.position.y += Math.sin(progress * Math.PI) * 0.12;
      shoe.rotation.set(0, progress * 0.6, 0);
    }
    updateBurst(result === 'ringer' ? goldBurst : sandBurst, stepCount / BURST_STEP_COUNT);
  }

  function updateBurst(burst: Mesh, progress: number): void {
    const radius = 0.3 + Math.sqrt(progress) * 0.7;
    burst.visible = progress < 1;
    burst.position.copy(shoe.position).setY(0);
    burst.scale.set(radius, Math.sin(progress * Math.PI) + 0.01, radius);
  }

  return {
    group: new Group().add(shoe, sandBurst, goldBurst),
    update(phase, conditions, pendingAim) {
      sandBurst.visible = false;
      goldBurst.visible = false;
      if (phase.name === 'aiming') {
        updateAiming(pendingAim ?? RESTING_AIM);
      } else if (phase.name === 'flying') {
        updateFlying(phase.aim, conditions.windSpeed, phase.stepCount / FLIGHT_STEP_COUNT);
      } else {
        updateLanded(phase, conditions);
      }
    },
  };
}

/** The shoe lies flat, with its opening toward -z. */
function createShoeGeometry(): BufferGeometry {
  const builder = new GeometryBuilder();
  const flat = builder.withTransform({ rotation: [Math.PI / 2, 0, 0], scale: [1, 1.15, 1] });
  const arc = flat.withTransform({ rotation: [0, 0, (Math.PI - ARC_RADIANS) / 2] });
  arc.addGeometry(new TorusGeometry(RADIUS, 0.06, 6, 16, ARC_RADIANS), { scale: [1, 1, 0.6], color: '#b3303f' });

  const holeCount = 8;
  for (let index = 0; index <= holeCount + 1; index += 1) {
    const spoke = arc.withTransform({ rotation: [0, 0, (index / (holeCount + 1)) * ARC_RADIANS] });
    const isHeel = index === 0 || index === holeCount + 1;
    spoke.addBox(isHeel ? [0.15, 0.06, 0.085] : [0.022, 0.034, 0.07], { position: [RADIUS, 0, 0], color: '#f0d98c' });
  }
  return builder.build();
}

function createBurstGeometry(color: string): BufferGeometry {
  const builder = new GeometryBuilder();
  const particleCount = 16;
  for (let index = 0; index < particleCount; index += 1) {
    const spoke = builder.withTransform({ rotation: [0, (index / particleCount) * 2 * Math.PI, 0] });
    spoke.addGeometry(new OctahedronGeometry(0.045), {
      position: [0.5 + (index % 3) * 0.2, 0.3 + (index % 4) * 0.17, 0],
      color,
    });
  }
  return builder.build();
}
