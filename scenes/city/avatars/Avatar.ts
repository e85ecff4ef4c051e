import { MathUtils } from 'three';

import type { Transform } from '../../engine/GeometryBuilder';
import { getDistance, wrapValue } from '../coordinates';
import { WALK_SPEED } from '../movement';
import type { CityMember, GroundPoint } from '../protocol';
import { getAppearance, type Appearance } from './appearance';
import type { Joint } from './parts';

export const AVATAR_HEIGHT = 2.15;
const STRIDE_RADIANS_PER_METER = 3;
const MIN_WALK_SPEED = 0.2;
const WAVE_SECONDS = 1.8;

/** The position and animation state of one member's figure. */
export class Avatar {
  readonly appearance: Appearance;
  private heading: number;
  private targetHeading: number;
  private stridePhase = 0;
  private idlePhase = Math.random() * Math.PI * 2;
  /** Blends the idle pose (0) into the walk cycle (1). */
  private walkWeight = 0;
  private remainingWaveSeconds = 0;

  constructor(
    member: CityMember,
    public position: GroundPoint,
  ) {
    this.appearance = getAppearance(member);
    // An avatar that has not moved yet faces the point between the spawn area and the default camera.
    this.heading = Math.atan2(-position.x, 5 - position.z);
    this.targetHeading = this.heading;
  }

  startWave(): void {
    this.remainingWaveSeconds = WAVE_SECONDS;
  }

  moveTo(position: GroundPoint, frameSeconds: number): void {
    const distance = getDistance(position, this.position);
    const speed = frameSeconds > 0 ? distance / frameSeconds : 0;
    if (speed > MIN_WALK_SPEED) {
      this.targetHeading = Math.atan2(position.x - this.position.x, position.z - this.position.z);
    }
    const turn = wrapValue(this.targetHeading - this.heading, Math.PI * 2);
    this.heading = MathUtils.damp(this.heading, this.heading + turn, 12, frameSeconds);
    this.walkWeight = MathUtils.damp(this.walkWeight, Math.min((2 * speed) / WALK_SPEED, 1), 10, frameSeconds);
    this.stridePhase += distance * STRIDE_RADIANS_PER_METER;
    this.idlePhase += frameSeconds;
    this.remainingWaveSeconds = Math.max(this.remainingWaveSeconds - frameSeconds, 0);
    this.position = position;
  }

  getRootTransform(): Transform {
    const { scale } = this.appearance;
    const bounce = Math.abs(Math.cos(this.stridePhase)) * 0.06 * this.walkWeight;
    return {
      position: [this.position.x, 0.03 + bounce, this.position.z],
      rotation: [0, this.heading, 0],
      scale: [scale, scale, scale],
    };
  }

  /** Returns each joint's transform, relative to the root. */
  getPose(): Record<Joint, Transform> {
    const swing = Math.sin(this.stridePhase) * 0.75 * this.walkWeight;
    const breath = Math.sin(this.idlePhase * 2) * 0.012;
    const glance = Math.sin(this.idlePhase * 0.6) * 0.3 * (1 - this.walkWeight);
    const waveWeight = Math.min(Math.sin((this.remainingWaveSeconds / WAVE_SECONDS) * Math.PI) * 3, 1);
    const wave = waveWeight * (2.2 + Math.sin(this.idlePhase * 12) * 0.3);
    return {
      body: { position: [0, breath, 0], rotation: [0, swing * 0.12, 0] },
      head: { position: [0, 1.28 + breath * 1.5, 0], rotation: [0, glance, glance * 0.1] },
      leftArm: { position: [0.29, 1.19 + breath, 0], rotation: [-swing, 0, 0.16 + breath * 2] },
      rightArm: { position: [-0.29, 1.19 + breath, 0], rotation: [swing, 0, -0.16 - breath * 2 - wave] },
      leftLeg: { position: [0.12, 0.67, 0], rotation: [swing, 0, 0] },
      rightLeg: { position: [-0.12, 0.67, 0], rotation: [-swing, 0, 0] },
    };
  }
}
