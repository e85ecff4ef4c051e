import { createRandom, getRandomBetween, getRandomItem } from '../../engine/random';
import type { CityMember } from '../protocol';

export type Accessory =
  | 'shortHair'
  | 'sweptHair'
  | 'longHair'
  | 'bobHair'
  | 'bun'
  | 'ponytail'
  | 'beard'
  | 'cowboyHat'
  | 'cap'
  | 'skirt'
  | 'vest'
  | 'scarf';

export interface Appearance {
  colors: Record<'skin' | 'hair' | 'top' | 'bottom' | 'legs' | 'accent' | 'hat', string>;
  accessories: Accessory[];
  scale: number;
}

const SKIN_COLORS = ['#ffd9bd', '#f7c6a3', '#f2bb94', '#dba274', '#b67a50', '#8a5636'];
const HAIR_COLORS = ['#2f221c', '#54351f', '#7a4a26', '#b0562b', '#e0b45f', '#efd391', '#c4c0bb'];
const TOP_COLORS = ['#b5384a', '#4a78b5', '#f5ecd9', '#4f8a5e', '#e8ad45', '#dd7f56', '#8fb7d6', '#8d62a8', '#e896a3'];
const BOTTOM_COLORS = ['#35507d', '#2e3548', '#b99a6b', '#5b7aa6', '#5d4532'];
const ACCENT_COLORS = ['#8b2e3c', '#2b3d63', '#7a5230', '#f0d98c', '#2f5d4a'];
const HAT_COLORS = ['#d2a86a', '#8a5a34', '#f1e4c8', '#3d4a6b'];

const ACCESSORY_CHOICES: Record<CityMember['gender'], Accessory[][][]> = {
  man: [
    [['shortHair'], ['sweptHair'], ['sweptHair'], ['shortHair', 'cowboyHat'], ['shortHair', 'cap']],
    [[], [], ['beard']],
    [[], ['vest'], ['vest'], ['scarf']],
  ],
  woman: [
    [['longHair'], ['bobHair'], ['shortHair', 'bun'], ['shortHair', 'ponytail'], ['longHair', 'cowboyHat']],
    [[], ['skirt'], ['skirt']],
    [[], [], ['scarf'], ['vest']],
  ],
};

function getSeed(text: string): number {
  return [...text].reduce((hash, character) => Math.imul(hash, 31) + character.charCodeAt(0), 0);
}

/** Derives an appearance from `userId`, so a member looks the same on every phone and at every visit. */
export function getAppearance({ userId, gender }: CityMember): Appearance {
  const random = createRandom(getSeed(userId));
  const accessories = ACCESSORY_CHOICES[gender].flatMap((choices) => getRandomItem(random, choices));
  const skin = getRandomItem(random, SKIN_COLORS);
  const top = getRandomItem(random, TOP_COLORS);
  const trousers = getRandomItem(random, BOTTOM_COLORS);
  const hasSkirt = accessories.includes('skirt');
  return {
    accessories,
    colors: {
      skin,
      top,
      bottom: hasSkirt ? top : trousers,
      legs: hasSkirt ? skin : trousers,
      hair: getRandomItem(random, HAIR_COLORS),
      accent: getRandomItem(random, ACCENT_COLORS),
      hat: getRandomItem(random, HAT_COLORS),
    },
    scale: getRandomBetween(random, 0.96, 1.04) * (gender === 'man' ? 1.03 : 0.97),
  };
}
