import { typography } from '../theme';
import { countCodePoints } from '../utils/text';

/** From the largest to the smallest. */
const TITLE_VARIANTS = ['display', 'title', 'heading', 'quote', 'name'] as const;
/** An upper estimate of the title font's mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

export type TitleVariant = (typeof TITLE_VARIANTS)[number];

/** Returns the largest variant up to `maxVariant` in which `text` takes `lineCount` lines and no word exceeds `width`. */
export function getFittingVariant(
  text: string,
  maxVariant: TitleVariant,
  { width, lineCount }: { width: number; lineCount: number },
): TitleVariant {
  const wordLengths = text.split(/\s/).map(countCodePoints);
  const lineLength = Math.max(...wordLengths, countCodePoints(text) / lineCount);
  const maxFontSize = Math.min(typography[maxVariant].fontSize, width / (lineLength * GLYPH_WIDTH_RATIO));
  return TITLE_VARIANTS.find((variant) => typography[variant].fontSize <= maxFontSize) ?? 'name';
}
