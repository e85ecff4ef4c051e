/** Counts Unicode code points, as the server does. `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns "1 gift" or "4 gifts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Larger counts do not fit a badge. */
const MAX_EXACT_COUNT = 99;

export function formatCappedCount(count: number): string {
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
}

/** Returns "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}
