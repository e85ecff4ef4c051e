import { MathUtils } from 'three';

import { createButton, createElement } from './elements';
import type { ScreenPoint } from './projection';

const BUBBLE_BASE_DURATION_MS = 7000;
const BUBBLE_DURATION_PER_CHARACTER_MS = 50;
const SCREEN_MARGIN_PIXELS = 8;

/** A tag that follows a point of the scene, with an optional speech bubble above it. */
export class Label {
  readonly tagWidth: number;
  private readonly element = createElement('div', 'city-label');
  private bubble: { element: HTMLElement; width: number; timeoutId: number } | null = null;

  constructor(tag: HTMLElement) {
    this.element.append(tag);
    this.element.style.visibility = 'hidden';
    document.body.append(this.element);
    this.tagWidth = tag.offsetWidth;
  }

  get hasBubble(): boolean {
    return this.bubble !== null;
  }

  showBubble(body: string, onPress: () => void): void {
    this.removeBubble();
    const element = createButton('city-bubble', body, onPress);
    this.element.append(element);
    const durationMs = BUBBLE_BASE_DURATION_MS + body.length * BUBBLE_DURATION_PER_CHARACTER_MS;
    const timeoutId = window.setTimeout(() => this.removeBubble(), durationMs);
    this.bubble = { element, width: element.offsetWidth, timeoutId };
  }

  /** Moves the label to `point`, or hides it if `point` is null. */
  moveTo(point: ScreenPoint | null): void {
    const { style } = this.element;
    style.visibility = point === null ? 'hidden' : 'visible';
    if (point === null) {
      return;
    }
    style.transform = `translate(${point.x.toFixed(1)}px, ${point.y.toFixed(1)}px)`;
    style.zIndex = String(Math.round((this.hasBubble ? 200 : 100) - point.distance));
    if (this.bubble !== null) {
      const inset = this.bubble.width / 2 + SCREEN_MARGIN_PIXELS;
      const shift = MathUtils.clamp(point.x, inset, window.innerWidth - inset) - point.x;
      style.setProperty('--bubble-shift', `${shift.toFixed(0)}px`);
    }
  }

  remove(): void {
    this.removeBubble();
    this.element.remove();
  }

  private removeBubble(): void {
    window.clearTimeout(this.bubble?.timeoutId);
    this.bubble?.element.remove();
    this.bubble = null;
  }
}
