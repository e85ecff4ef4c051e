/** Returns the item at `index`, continuing from the first item after the last. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new Error(`items has no element for index=${index}`);
  }
  return item;
}
