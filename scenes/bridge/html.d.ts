import type { SceneName } from './protocol';

/** Returns the self-contained HTML page of scene `name`. `npm run build` generates the implementation. */
export function getSceneHtml(name: SceneName): string;
