import { Color, MathUtils, OrthographicCamera, Scene, Vector3 } from 'three';

import { isReducedMotionEnabled } from '../../engine/motion';
import { createRenderer } from '../../engine/renderer';
import { createEveningLight } from '../../games/lighting';
import type { RunStatus } from '../../games/runner';
import { getPlayerPosition, getTimeSeconds, type BusyRoadState } from '../rules/game';
import { createDog } from './dog';
import { createLaneWindow } from './laneWindow';

const VISIBLE_COLUMN_COUNT = 7.6;
/** Limits the view on tall screens to the rows that `laneWindow` keeps. */
const MAX_VIEW_HEIGHT = 17;
const CAMERA_OFFSET = new Vector3(6, 19, 18);
const CAMERA_DAMPING = 4;
/** The camera looks this many rows ahead of the dog. Behind a menu it looks back, which lifts the dog above it. */
const PLAYING_LOOK_AHEAD = 3;
const MENU_LOOK_AHEAD = -0.6;
const MENU_ZOOM = 1.3;

interface BusyRoadView {
  canvas: HTMLCanvasElement;
  render(state: BusyRoadState, status: RunStatus, frameSeconds: number): void;
}

/** Columns run along +x and rows along -z. */
export function createView(): BusyRoadView {
  const camera = new OrthographicCamera();
  const renderer = createRenderer((width, height) => {
    const viewHeight = Math.min((VISIBLE_COLUMN_COUNT * height) / width, MAX_VIEW_HEIGHT);
    camera.top = viewHeight / 2;
    camera.bottom = -camera.top;
    camera.right = (camera.top * width) / height;
    camera.left = -camera.right;
  });
  renderer.shadowMap.enabled = true;
  camera.zoom = MENU_ZOOM;

  const light = createEveningLight([-13, 20, 7], 15);
  const laneWindow = createLaneWindow();
  const dog = createDog();
  const scene = new Scene().add(light, laneWindow.group, dog.group);
  scene.background = new Color('#7d9c52');

  const focus = new Vector3(0, 0, -MENU_LOOK_AHEAD);
  let renderedSeed: number | null = null;

  function updateCamera(state: BusyRoadState, isMenuShown: boolean, frameSeconds: number): void {
    const { row, column } = getPlayerPosition(state);
    const lookAhead = isMenuShown ? MENU_LOOK_AHEAD : PLAYING_LOOK_AHEAD;
    const yawOffset = (-lookAhead * CAMERA_OFFSET.x) / CAMERA_OFFSET.z;
    const target = new Vector3(column * (isMenuShown ? 1 : 0.7) + yawOffset, 0, -row - lookAhead);
    if (state.seed !== renderedSeed) {
      renderedSeed = state.seed;
      focus.set(0, 0, -MENU_LOOK_AHEAD);
    }
    focus.lerp(target, 1 - Math.exp(-CAMERA_DAMPING * frameSeconds));

    const targetZoom = isMenuShown && !isReducedMotionEnabled() ? MENU_ZOOM : 1;
    camera.zoom = MathUtils.damp(camera.zoom, targetZoom, CAMERA_DAMPING, frameSeconds);
    camera.updateProjectionMatrix();
    camera.position.copy(focus).add(CAMERA_OFFSET);
    camera.lookAt(focus);
    // Whole-unit moves keep the shadow edges from shimmering on every frame.
    light.position.copy(focus).round();
  }

  return {
    canvas: renderer.domElement,
    render(state, status, frameSeconds) {
      updateCamera(state, status === 'preview' || state.isOver, frameSeconds);
      laneWindow.update(state.seed, Math.round(-focus.z), getTimeSeconds(state));
      dog.update(state, status === 'preview', frameSeconds);
      renderer.render(scene, camera);
    },
  };
}
