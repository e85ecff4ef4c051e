import { createRandom, getRandomBetween, type Random } from '../../../engine/random';
import { getAngles } from '../../scenery/props';
import { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { addBuilding, addShopFront, LOT_WIDTH } from './buildings';
import { addPlaza } from './plaza';
import { addStreets } from './street';

const LOT_INDEXES = [-1, 0, 1];
/** The cafés that face the plaza, by "column,row" of their block. */
const CAFE_NAMES: Record<string, string> = {
  '0,-1': 'Porchlight Café',
  '0,1': 'Sweet Tea Room',
  '-1,0': 'Main Street Diner',
  '1,0': 'Corner Bakery',
};

/** The lots in line with the plaza are low, so that the sunset is visible from it. */
function getFloorCount(random: Random, column: number, lotColumn: number, lotRow: number): number {
  if (column === 0) {
    const isRearCorner = lotColumn !== 0 && lotRow === -1;
    return isRearCorner ? 8 + lotColumn : 1 + Math.abs(lotColumn);
  }
  return Math.round(random() < 0.4 ? getRandomBetween(random, 7, 13) : getRandomBetween(random, 2, 5));
}

/** Builds the block at `column` and `row`, around its own centre. */
export function createBlock(column: number, row: number): SceneryBuilder {
  const builder = new SceneryBuilder();
  const random = createRandom(column * 31 + row * 7 + 100);
  addStreets(builder, random);
  if (column === 0 && row === 0) {
    addPlaza(builder, random);
    return builder;
  }

  for (const lotColumn of LOT_INDEXES) {
    for (const lotRow of LOT_INDEXES) {
      const lot = builder.withOrigin(lotColumn * LOT_WIDTH, lotRow * LOT_WIDTH);
      addBuilding(lot, random, getFloorCount(random, column, lotColumn, lotRow));
    }
  }
  for (const yaw of getAngles(4)) {
    const isFacingPlaza = Math.round(Math.sin(yaw)) === -column && Math.round(Math.cos(yaw)) === -row;
    for (const lotIndex of LOT_INDEXES) {
      const cafeName = isFacingPlaza && lotIndex === 0 ? CAFE_NAMES[`${column},${row}`] : undefined;
      addShopFront(builder.withOrigin(0, 0, yaw).withOrigin(lotIndex * LOT_WIDTH, LOT_WIDTH), random, cafeName);
    }
  }
  return builder;
}
