import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { FONT_SCALE } from '../screenshots/fontScale';
import { ROOT_DIRECTORY } from './environment';

const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 300;

/** Returns, for example, "390x844", or "390x844-font-1.5" for large text. */
function getDirectoryName(page: Page): string {
  const viewport = page.viewportSize();
  const size = `${viewport?.width}x${viewport?.height}`;
  return FONT_SCALE === 1 ? size : `${size}-font-${FONT_SCALE}`;
}

/** Writes `name`.png below screenshots/ once the page has stopped changing, or at once if `isAnimated`. */
export async function captureScreenshot(page: Page, name: string, { isAnimated = false } = {}): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, 'screenshots', getDirectoryName(page), `${name}.png`);
  let previousImage: Buffer = Buffer.alloc(0);
  let captureCount = 0;

  // A page with a video, a GIF or a 3D scene never settles, so the number of captures is bounded.
  async function captureAndCompare(): Promise<boolean> {
    const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
    const isUnchanged = image.equals(previousImage);
    previousImage = image;
    captureCount += 1;
    return isAnimated || isUnchanged || captureCount >= MAX_CAPTURE_COUNT;
  }

  // Chromium refuses a capture before a new page's first frame, and `toPass` also repeats after an error.
  await expect(async () => expect(await captureAndCompare()).toBe(true)).toPass({
    intervals: [CAPTURE_INTERVAL_MS],
    timeout: 60_000,
  });
}
