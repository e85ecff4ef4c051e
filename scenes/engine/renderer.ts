import { Vector2, WebGLRenderer } from 'three';

import { postEvent } from '../bridge/pageBridge';

/** A third physical pixel per point more than doubles the fill cost and is not visible on flat-shaded geometry. */
const MAX_PIXEL_RATIO = 2;

/**
 * Creates a renderer whose canvas fills the page. `onResize` receives the size in CSS pixels, now and after every
 * change. A lost WebGL context is reported to the app, which reloads the page.
 */
export function createRenderer(onResize: (width: number, height: number) => void): WebGLRenderer {
  const renderer = new WebGLRenderer({ antialias: true, powerPreference: 'high-performance' });
  renderer.setPixelRatio(Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO));
  renderer.domElement.addEventListener('webglcontextlost', () => postEvent({ type: 'scene.context_lost' }));
  document.body.prepend(renderer.domElement);

  function handleResize(): void {
    const width = Math.max(window.innerWidth, 1);
    const height = Math.max(window.innerHeight, 1);
    if (renderer.getSize(new Vector2()).equals(new Vector2(width, height))) {
      return;
    }
    renderer.setSize(width, height);
    onResize(width, height);
  }
  window.addEventListener('resize', handleResize);
  // A change of size before the first frame fires no `resize` event.
  new ResizeObserver(handleResize).observe(document.body);
  handleResize();
  return renderer;
}
