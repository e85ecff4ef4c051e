import type { Label } from './Label';
import type { ScreenPoint } from './projection';

const MAX_TAG_DISTANCE = 32;
const TAG_WIDTH_PIXELS = 60;
const TAG_HEIGHT_PIXELS = 22;

export interface LabelPlacement {
  label: Label;
  point: ScreenPoint | null;
}

function getPriority({ label, point }: LabelPlacement): number {
  return (label.hasBubble ? MAX_TAG_DISTANCE : 0) - (point?.distance ?? 0);
}

function isOverlapping(first: ScreenPoint, second: ScreenPoint): boolean {
  return Math.abs(first.x - second.x) < TAG_WIDTH_PIXELS && Math.abs(first.y - second.y) < TAG_HEIGHT_PIXELS;
}

/** Positions every label. A tag that is distant, or covered by a nearer one, is hidden unless it has a bubble. */
export function layOutLabels(placements: LabelPlacement[]): void {
  const occupiedPoints: ScreenPoint[] = [];
  for (const { label, point } of [...placements].sort((first, second) => getPriority(second) - getPriority(first))) {
    const isVisible =
      point !== null &&
      (label.hasBubble ||
        (point.distance < MAX_TAG_DISTANCE && !occupiedPoints.some((other) => isOverlapping(point, other))));
    label.moveTo(isVisible ? point : null);
    if (isVisible) {
      occupiedPoints.push(point);
    }
  }
}
