import { getFittingVariant } from './titleVariant';

const BOX = { width: 280, lineCount: 2 };

test('a short text keeps the largest variant', () => {
  expect(getFittingVariant('Grace, 30', 'title', BOX)).toBe('title');
});

test('a word that exceeds the width takes a smaller variant', () => {
  expect(getFittingVariant('Vandersteenhovensen', 'title', BOX)).toBe('heading');
});

test('a text that exceeds the line count takes a smaller variant', () => {
  expect(getFittingVariant('Mary Ann Lee Smith, 30', 'title', { ...BOX, lineCount: 1 })).toBe('quote');
});
