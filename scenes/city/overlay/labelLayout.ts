import type { Label } from './Label';
import type { ScreenPoint } from './projection';

const MAX_TAG_DISTANCE = 32;
const MAX_TAG_COUNT = 10;
const TAG_HEIGHT_PIXELS = 24;

export interface LabelPlacement {
  label: Pick<Label, 'tagWidth' | 'moveTo'>;
  point: ScreenPoint | null;
  /** A pinned label is never hidden in favour of another. */
  isPinned: boolean;
}

interface TagBox extends ScreenPoint {
  width: number;
}

function getPriority({ isPinned, point }: LabelPlacement): number {
  return (isPinned ? MAX_TAG_DISTANCE : 0) - (point?.distance ?? 0);
}

function findOverlap(box: TagBox, others: TagBox[]): TagBox | undefined {
  return others.find(
    (other) =>
      Math.abs(box.x - other.x) < (box.width + other.width) / 2 && Math.abs(box.y - other.y) < TAG_HEIGHT_PIXELS - 1,
  );
}

/** Returns `box`, raised above the tag that it overlaps, or null if that position is occupied too. */
function findFreeBox(box: TagBox, occupiedBoxes: TagBox[]): TagBox | null {
  const overlap = findOverlap(box, occupiedBoxes);
  if (overlap === undefined) {
    return box;
  }
  const raisedBox = { ...box, y: overlap.y - TAG_HEIGHT_PIXELS };
  return findOverlap(raisedBox, occupiedBoxes) === undefined ? raisedBox : null;
}

function getTagBox({ label, point, isPinned }: LabelPlacement, occupiedBoxes: TagBox[]): TagBox | null {
  if (point === null) {
    return null;
  }
  const box = { ...point, width: label.tagWidth };
  if (isPinned) {
    return findFreeBox(box, occupiedBoxes) ?? box;
  }
  const isEligible = occupiedBoxes.length < MAX_TAG_COUNT && point.distance < MAX_TAG_DISTANCE;
  return isEligible ? findFreeBox(box, occupiedBoxes) : null;
}

/** Positions the pinned labels, then the nearest of the others for which there is room, and hides the rest. */
export function layOutLabels(placements: LabelPlacement[]): void {
  const occupiedBoxes: TagBox[] = [];
  for (const placement of [...placements].sort((first, second) => getPriority(second) - getPriority(first))) {
    const box = getTagBox(placement, occupiedBoxes);
    placement.label.moveTo(box);
    if (box !== null) {
      occupiedBoxes.push(box);
    }
  }
}
