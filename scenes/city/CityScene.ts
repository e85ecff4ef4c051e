import { Scene, type WebGLRenderer } from 'three';

import { postEvent } from '../bridge/pageBridge';
import { Avatar, AVATAR_HEIGHT } from './avatars/Avatar';
import { AvatarRenderer } from './avatars/AvatarRenderer';
import { getDistance, getNearestCopy, wrapPoint } from './coordinates';
import { Crowd, type Figure } from './Crowd';
import type { FollowCamera } from './FollowCamera';
import type { CityLocation } from './locations/CityLocation';
import { getNextPosition } from './movement';
import { createButton, createElement } from './overlay/elements';
import { Label } from './overlay/Label';
import { layOutLabels } from './overlay/labelLayout';
import { findTapTarget, projectPoint } from './overlay/projection';
import type { CityMember, GroundPoint } from './protocol';
import { KIOSK_HEIGHT, KIOSK_TITLES } from './scenery/kiosk';

const REPORT_INTERVAL_MS = 100;
const MIN_REPORT_DISTANCE = 0.02;
const KIOSK_PROMPT_DISTANCE = 5.5;
/** In radians per second: walking sideways turns the camera, so one thumb is enough to steer. */
const CAMERA_TURN_RATE = 0.7;

interface KioskPrompt {
  position: GroundPoint;
  label: Label;
  onPress(): void;
}

/** One location with the viewer and the other members in it. */
export class CityScene {
  readonly crowd: Crowd;
  private readonly scene = new Scene();
  private readonly avatarRenderer = new AvatarRenderer();
  private readonly viewerFigure: Figure;
  private readonly kioskPrompts: KioskPrompt[];
  /** The viewer's position before and after the latest step. Neither is wrapped, so the camera never jumps. */
  private previousPosition: GroundPoint;
  private lastReport: { position: GroundPoint; timeMs: number };

  constructor(
    private readonly location: CityLocation,
    private readonly viewer: CityMember,
    private position: GroundPoint,
    private readonly followCamera: FollowCamera,
  ) {
    this.previousPosition = position;
    this.lastReport = { position, timeMs: 0 };
    this.crowd = new Crowd(location.period);
    this.scene.fog = location.fog;
    this.scene.add(location.root, this.avatarRenderer.root);

    const viewerTag = createElement('div', 'city-tag city-tag-viewer');
    viewerTag.append(createElement('span', '', 'You'));
    this.viewerFigure = { avatar: new Avatar(viewer, position), label: new Label(viewerTag) };
    this.kioskPrompts = location.kiosks.map(({ game, x, z }) => {
      const onPress = (): void => postEvent<'city'>({ type: 'kiosk_pressed', game });
      const button = createButton('city-tag city-tag-kiosk', `Play ${KIOSK_TITLES[game]}`, onPress);
      return { position: { x, z }, label: new Label(button), onPress };
    });
  }

  setViewerPosition(position: GroundPoint): void {
    this.position = getNearestCopy(position, this.position, this.location.period);
    this.previousPosition = this.position;
    this.lastReport = { ...this.lastReport, position: this.position };
  }

  showBubble(bubbleId: string, userId: string, body: string): void {
    const figure = userId === this.viewer.userId ? this.viewerFigure : this.crowd.figures.get(userId);
    figure?.label.showBubble(body, () => postEvent<'city'>({ type: 'bubble_pressed', bubbleId }));
    figure?.avatar.startWave();
  }

  handleTap(x: number, y: number): void {
    const targets = [
      ...[...this.crowd.figures.values()].map(({ avatar, onPress }) => ({
        position: avatar.position,
        height: AVATAR_HEIGHT,
        onPress,
      })),
      ...this.getKioskPrompts().map(({ position, onPress }) => ({ position, height: KIOSK_HEIGHT, onPress })),
    ];
    findTapTarget(x, y, targets, this.followCamera.camera)?.onPress();
  }

  update(input: GroundPoint, stepSeconds: number): void {
    this.followCamera.yaw -= input.x * CAMERA_TURN_RATE * stepSeconds;
    this.previousPosition = this.position;
    this.position = getNextPosition(this.position, input, this.followCamera.yaw, stepSeconds, this.location);
  }

  render(renderer: WebGLRenderer, frameSeconds: number, stepFraction: number): void {
    const timeMs = performance.now();
    const { camera } = this.followCamera;
    const viewerPosition = {
      x: this.previousPosition.x + (this.position.x - this.previousPosition.x) * stepFraction,
      z: this.previousPosition.z + (this.position.z - this.previousPosition.z) * stepFraction,
    };
    this.reportPosition(timeMs);
    this.viewerFigure.avatar.moveTo(viewerPosition, frameSeconds);
    this.crowd.update(viewerPosition, timeMs, frameSeconds);
    this.location.update({ timeSeconds: timeMs / 1000, frameSeconds, viewerPosition });
    this.followCamera.update(viewerPosition, this.location, this.location.getCameraRoll?.() ?? 0, frameSeconds);

    const figures = [this.viewerFigure, ...this.crowd.figures.values()];
    this.avatarRenderer.update(figures.map(({ avatar }) => avatar));
    layOutLabels(
      figures.map(({ avatar, label }) => ({
        label,
        point: projectPoint(avatar.position, AVATAR_HEIGHT, camera),
        isPinned: label.hasBubble || label === this.viewerFigure.label,
      })),
    );
    for (const { position, label } of this.getKioskPrompts()) {
      const isNear = getDistance(position, viewerPosition) < KIOSK_PROMPT_DISTANCE;
      label.moveTo(isNear ? projectPoint(position, KIOSK_HEIGHT, camera) : null);
    }
    renderer.render(this.scene, camera);
  }

  private getKioskPrompts(): KioskPrompt[] {
    return this.kioskPrompts.map((prompt) => ({
      ...prompt,
      position: getNearestCopy(prompt.position, this.position, this.location.period),
    }));
  }

  private reportPosition(timeMs: number): void {
    const hasMoved = getDistance(this.position, this.lastReport.position) > MIN_REPORT_DISTANCE;
    if (hasMoved && timeMs - this.lastReport.timeMs >= REPORT_INTERVAL_MS) {
      this.lastReport = { position: this.position, timeMs };
      postEvent<'city'>({ type: 'moved', position: wrapPoint(this.position, this.location.period) });
    }
  }
}
