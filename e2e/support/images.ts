import type { Page } from '@playwright/test';

interface JpegOptions {
  width: number;
  height: number;
  /** Noise does not compress, which makes the file large. */
  hasNoise: boolean;
}

/** Runs in the browser. */
function renderDataUrl({ width, height, hasNoise }: JpegOptions): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (context === null) throw new Error(`no 2D context for a canvas of ${width}x${height} pixels`);
  context.fillRect(0, 0, width, height);
  if (hasNoise) {
    const image = new ImageData(width, height);
    for (let index = 0; index < image.data.length; index += 1) {
      const isAlphaChannel = index % 4 === 3;
      image.data[index] = isAlphaChannel ? 255 : Math.random() * 256;
    }
    context.putImageData(image, 0, 0);
  }
  return canvas.toDataURL('image/jpeg', 0.92);
}

export async function createJpeg(page: Page, options: JpegOptions): Promise<Buffer> {
  const dataUrl = await page.evaluate(renderDataUrl, options);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}
