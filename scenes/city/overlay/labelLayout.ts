import type { Label } from './Label';
import type { ScreenPoint } from './projection';

const MAX_TAG_DISTANCE = 32;
const MAX_TAG_COUNT = 10;
const TAG_WIDTH_PIXELS = 72;
const TAG_HEIGHT_PIXELS = 24;

export interface LabelPlacement {
  label: Label;
  point: ScreenPoint | null;
  /** A pinned label is never hidden in favour of another. */
  isPinned: boolean;
}

function getPriority({ isPinned, point }: LabelPlacement): number {
  return (isPinned ? MAX_TAG_DISTANCE : 0) - (point?.distance ?? 0);
}

function isOverlapping(first: ScreenPoint, second: ScreenPoint): boolean {
  return Math.abs(first.x - second.x) < TAG_WIDTH_PIXELS && Math.abs(first.y - second.y) < TAG_HEIGHT_PIXELS;
}

/** Positions every label. A tag that is distant, or covered by a nearer one, is hidden unless it is pinned. */
export function layOutLabels(placements: LabelPlacement[]): void {
  const occupiedPoints: ScreenPoint[] = [];
  for (const { label, point, isPinned } of [...placements].sort(
    (first, second) => getPriority(second) - getPriority(first),
  )) {
    const isVisible =
      point !== null &&
      (isPinned ||
        (occupiedPoints.length < MAX_TAG_COUNT &&
          point.distance < MAX_TAG_DISTANCE &&
          !occupiedPoints.some((other) => isOverlapping(point, other))));
    label.moveTo(isVisible ? point : null);
    if (isVisible) {
      occupiedPoints.push(point);
    }
  }
}
