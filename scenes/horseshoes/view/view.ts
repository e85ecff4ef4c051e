import { Fog, PerspectiveCamera, Scene, Vector3 } from 'three';

import { isReducedMotionEnabled } from '../../engine/motion';
import { createRenderer } from '../../engine/renderer';
import { createEveningLight } from '../../games/lighting';
import type { HorseshoesState } from '../rules/game';
import { getTossConditions, type Aim } from '../rules/toss';
import { createAimGuide } from './aimGuide';
import { createFarm } from './farm';
import { createHorseshoe } from './horseshoe';
import { createSky, HORIZON_COLOR } from './sky';
import { createStake, createWindsock } from './target';

const AIMING_CAMERA_POSITION = new Vector3(0, 4.3, 4.8);
const AIMING_FOCUS = new Vector3(0, 0.5, -7.5);
/** The camera's offset from the stake while a horseshoe flies and lands. */
const CLOSE_UP_OFFSET = new Vector3(0, 2.4, 6);
const CAMERA_DAMPING = 2.8;
const STAKE_DAMPING = 6;

interface HorseshoesView {
  canvas: HTMLCanvasElement;
  render(state: HorseshoesState, pendingAim: Aim | null, frameSeconds: number): void;
}

/** The pitching line is at the origin; tosses fly toward -z. */
export function createView(): HorseshoesView {
  const camera = new PerspectiveCamera(60, 1, 0.5, 300);
  const renderer = createRenderer((width, height) => {
    camera.aspect = width / height;
    camera.updateProjectionMatrix();
  });
  renderer.shadowMap.enabled = true;

  const light = createEveningLight([-20, 19, 9], 15);
  light.position.z = -11;
  const stake = createStake();
  const windsock = createWindsock();
  const horseshoe = createHorseshoe();
  const aimGuide = createAimGuide();
  const scene = new Scene().add(
    light,
    createSky(),
    createFarm(),
    stake,
    windsock.group,
    horseshoe.group,
    aimGuide.group,
  );
  scene.fog = new Fog(HORIZON_COLOR, 26, 150);

  const focus = AIMING_FOCUS.clone();
  camera.position.copy(AIMING_CAMERA_POSITION);
  stake.position.z = AIMING_FOCUS.z;

  function updateCamera(isCloseUp: boolean, frameSeconds: number): void {
    const blend = 1 - Math.exp(-CAMERA_DAMPING * frameSeconds);
    camera.position.lerp(isCloseUp ? stake.position.clone().add(CLOSE_UP_OFFSET) : AIMING_CAMERA_POSITION, blend);
    focus.lerp(isCloseUp ? stake.position.clone().setY(1) : AIMING_FOCUS, blend);
    camera.lookAt(focus);
  }

  return {
    canvas: renderer.domElement,
    render(state, pendingAim, frameSeconds) {
      const conditions = getTossConditions(state.seed, state.tossIndex);
      const isAiming = state.phase.name === 'aiming';
      const stakePosition = new Vector3(conditions.stake.lateral, 0, -conditions.stake.distance);
      stake.position.lerp(stakePosition, 1 - Math.exp(-STAKE_DAMPING * frameSeconds));
      windsock.update(conditions.windSpeed, frameSeconds);
      horseshoe.update(state.phase, conditions, pendingAim);
      aimGuide.update(isAiming ? pendingAim : null);
      updateCamera(!isAiming && !state.isOver && !isReducedMotionEnabled(), frameSeconds);
      renderer.render(scene, camera);
    },
  };
}
