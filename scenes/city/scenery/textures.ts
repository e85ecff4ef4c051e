import { CanvasTexture, SRGBColorSpace } from 'three';

export function createCanvasTexture(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): CanvasTexture {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`no 2D context for a canvas of ${width}x${height} pixels`);
  }
  draw(context);
  const texture = new CanvasTexture(canvas);
  texture.colorSpace = SRGBColorSpace;
  return texture;
}

/** Fills a disc that fades from `hexColor` at its centre to transparent at `radius`. */
export function fillRadialFade(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
  radius: number,
  hexColor: string,
): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, `${hexColor}ff`);
  gradient.addColorStop(0.3, `${hexColor}90`);
  gradient.addColorStop(0.65, `${hexColor}28`);
  gradient.addColorStop(1, `${hexColor}00`);
  context.fillStyle = gradient;
  context.fillRect(x - radius, y - radius, radius * 2, radius * 2);
}

export function createRadialTexture(): CanvasTexture {
  return createCanvasTexture(64, 64, (context) => fillRadialFade(context, 32, 32, 32, '#ffffff'));
}
