const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

/** Both platforms' WebViews follow the system's reduced-motion setting. */
export function isReducedMotionEnabled(): boolean {
  return reducedMotionQuery.matches;
}
