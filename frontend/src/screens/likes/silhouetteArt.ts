import silhouette1 from '../../../assets/silhouettes/silhouette-1.webp';
import silhouette2 from '../../../assets/silhouettes/silhouette-2.webp';
import silhouette3 from '../../../assets/silhouettes/silhouette-3.webp';
import silhouette4 from '../../../assets/silhouettes/silhouette-4.webp';
import silhouette5 from '../../../assets/silhouettes/silhouette-5.webp';
import silhouette6 from '../../../assets/silhouettes/silhouette-6.webp';

const SILHOUETTES = [silhouette1, silhouette2, silhouette3, silhouette4, silhouette5, silhouette6];

/** Returns one blurred figure for each of `count` members, six at most. They depict nobody. */
export function getSilhouettes(count: number): typeof SILHOUETTES {
  return SILHOUETTES.slice(0, count);
}
