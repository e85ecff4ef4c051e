/** The deltas are CSS pixels from the point where the pointer went down. */
interface DragCallbacks {
  onMove(deltaX: number, deltaY: number): void;
  onRelease(deltaX: number, deltaY: number): void;
  onCancel(): void;
}

/** Reports the drags of one pointer at a time on `element`. A tap is a release without a move. */
export function subscribeToDrags(element: HTMLElement, { onMove, onRelease, onCancel }: DragCallbacks): void {
  let startEvent: PointerEvent | null = null;

  element.addEventListener('pointerdown', (event) => {
    if (startEvent === null) {
      startEvent = event;
      element.setPointerCapture(event.pointerId);
    }
  });
  element.addEventListener('pointermove', (event) => {
    if (startEvent?.pointerId === event.pointerId) {
      onMove(event.clientX - startEvent.clientX, event.clientY - startEvent.clientY);
    }
  });
  element.addEventListener('pointerup', (event) => {
    if (startEvent?.pointerId === event.pointerId) {
      onRelease(event.clientX - startEvent.clientX, event.clientY - startEvent.clientY);
      startEvent = null;
    }
  });
  element.addEventListener('pointercancel', (event) => {
    if (startEvent?.pointerId === event.pointerId) {
      onCancel();
      startEvent = null;
    }
  });
}
