import type { GroundPoint } from '../protocol';
import { createElement } from './elements';

const TRAVEL_PIXELS = 40;
const DEAD_ZONE_PIXELS = 6;

export class Joystick {
  /** x is to the right and z is down the screen; the length is at most 1. */
  input: GroundPoint = { x: 0, z: 0 };
  private readonly base = createElement('div', 'city-joystick');
  private readonly knob = createElement('div', 'city-joystick-knob');

  constructor() {
    this.base.setAttribute('role', 'application');
    this.base.setAttribute('aria-label', 'Joystick');
    this.base.append(this.knob);
    document.body.append(this.base);

    this.base.addEventListener('pointerdown', (event) => {
      this.base.setPointerCapture(event.pointerId);
      this.handlePointerMove(event);
    });
    this.base.addEventListener('pointermove', (event) => this.handlePointerMove(event));
    this.base.addEventListener('lostpointercapture', () => this.release());
  }

  release(): void {
    this.setOffset(0, 0);
  }

  private handlePointerMove(event: PointerEvent): void {
    if (!this.base.hasPointerCapture(event.pointerId)) {
      return;
    }
    const { left, top, width, height } = this.base.getBoundingClientRect();
    this.setOffset(event.clientX - left - width / 2, event.clientY - top - height / 2);
  }

  private setOffset(offsetX: number, offsetY: number): void {
    const length = Math.hypot(offsetX, offsetY);
    const scale = length < DEAD_ZONE_PIXELS ? 0 : 1 / Math.max(length, TRAVEL_PIXELS);
    this.input = { x: offsetX * scale, z: offsetY * scale };
    this.knob.style.transform = `translate(${this.input.x * TRAVEL_PIXELS}px, ${this.input.z * TRAVEL_PIXELS}px)`;
  }
}
