import { getNearestCopy } from './coordinates';
import type { GroundPoint } from './protocol';

/** Members are drawn this far in the past, so that one late snapshot does not stop them. */
export const INTERPOLATION_DELAY_MS = 250;
const SNAPSHOT_INTERVAL_MS = 100;
const MAX_SAMPLE_COUNT = 8;

interface Sample extends GroundPoint {
  timeMs: number;
}

/** The recent positions of one member, interpolated linearly. */
export class PositionTrack {
  private samples: Sample[];
  private newestSample: Sample;

  constructor(
    position: GroundPoint,
    timeMs: number,
    private readonly period: number,
  ) {
    this.newestSample = { x: position.x, z: position.z, timeMs };
    this.samples = [this.newestSample];
  }

  addSample(position: GroundPoint, timeMs: number): void {
    const previous = this.newestSample;
    if (timeMs - previous.timeMs > INTERPOLATION_DELAY_MS) {
      // The member was stationary, so the movement starts at the preceding snapshot and not at `previous.timeMs`.
      this.samples.push({ ...previous, timeMs: timeMs - SNAPSHOT_INTERVAL_MS });
    }
    this.newestSample = { ...getNearestCopy(position, previous, this.period), timeMs };
    this.samples = [...this.samples, this.newestSample].slice(-MAX_SAMPLE_COUNT);
  }

  getPosition(timeMs: number): GroundPoint {
    const renderTimeMs = timeMs - INTERPOLATION_DELAY_MS;
    const endIndex = this.samples.findIndex((sample) => sample.timeMs > renderTimeMs);
    const end = this.samples[endIndex] ?? this.newestSample;
    const start = this.samples[endIndex - 1];
    if (start === undefined) {
      return { x: end.x, z: end.z };
    }
    const fraction = (renderTimeMs - start.timeMs) / (end.timeMs - start.timeMs);
    return { x: start.x + (end.x - start.x) * fraction, z: start.z + (end.z - start.z) * fraction };
  }
}
