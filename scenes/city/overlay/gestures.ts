const MAX_TAP_DISTANCE_PIXELS = 10;

type GestureTarget = Pick<HTMLElement, 'addEventListener' | 'setPointerCapture'>;

interface GestureCallbacks {
  onDrag(deltaX: number, deltaY: number): void;
  onTap(x: number, y: number): void;
}

/** Tracks the first pointer on `element` until it is released, independently of the pointer that holds the joystick. */
export function subscribeToGestures(element: GestureTarget, { onDrag, onTap }: GestureCallbacks): void {
  let previousEvent: PointerEvent | null = null;
  let dragDistance = 0;

  element.addEventListener('pointerdown', (event) => {
    if (previousEvent !== null) {
      return;
    }
    element.setPointerCapture(event.pointerId);
    previousEvent = event;
    dragDistance = 0;
  });
  element.addEventListener('pointermove', (event) => {
    if (previousEvent?.pointerId !== event.pointerId) {
      return;
    }
    const deltaX = event.clientX - previousEvent.clientX;
    const deltaY = event.clientY - previousEvent.clientY;
    dragDistance += Math.hypot(deltaX, deltaY);
    previousEvent = event;
    onDrag(deltaX, deltaY);
  });
  element.addEventListener('pointerup', (event) => {
    if (previousEvent?.pointerId === event.pointerId && dragDistance < MAX_TAP_DISTANCE_PIXELS) {
      onTap(event.clientX, event.clientY);
    }
  });
  element.addEventListener('lostpointercapture', (event) => {
    if (previousEvent?.pointerId === event.pointerId) {
      previousEvent = null;
    }
  });
}
