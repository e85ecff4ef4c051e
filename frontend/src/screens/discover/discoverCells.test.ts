import type { ScheduledAd } from '../../store/discoverStore';
import { createSearchResults } from '../../test-utils/discoveryServer';
import { buildDiscoverCells } from './discoverCells';

function createAd(id: string): ScheduledAd {
  return { id, title: id, subtitle: '', destination: 'upgrade', linkUrl: null, updatedAt: '', cellInterval: 8 };
}

test('every 8th cell is an ad, in rotation, across the boundary of a 30-member page', () => {
  const cells = buildDiscoverCells(createSearchResults(36), [createAd('first'), createAd('second')]);

  const adCells = cells.flatMap((cell, index) => (cell.type === 'ad' ? [[index + 1, cell.ad.id]] : []));

  expect(adCells).toEqual([
    [8, 'first'],
    [16, 'second'],
    [24, 'first'],
    [32, 'second'],
    [40, 'first'],
  ]);
});

test('without ads every cell is a member', () => {
  expect(buildDiscoverCells(createSearchResults(9), []).map(({ type }) => type)).toEqual(Array(9).fill('member'));
});
