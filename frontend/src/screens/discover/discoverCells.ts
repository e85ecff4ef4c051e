import type { AdCard, SearchResult } from '../../api/generated/schema';
import type { ScheduledAd } from '../../store/discoverStore';

export type DiscoverCell = { key: string } & ({ type: 'member'; result: SearchResult } | { type: 'ad'; ad: AdCard });

/** Makes every `cellInterval`th cell an ad, in rotation. It counts over all loaded pages together. */
export function buildDiscoverCells(results: readonly SearchResult[], ads: readonly ScheduledAd[]): DiscoverCell[] {
  const cells: DiscoverCell[] = [];
  let adCount = 0;
  for (const result of results) {
    cells.push({ type: 'member', key: result.profile.userId, result });
    const ad = ads[adCount % ads.length];
    if (ad !== undefined && (cells.length + 1) % ad.cellInterval === 0) {
      cells.push({ type: 'ad', key: `ad-${adCount}`, ad });
      adCount += 1;
    }
  }
  return cells;
}
