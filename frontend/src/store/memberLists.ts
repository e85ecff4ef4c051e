import type { ProfileCard } from '../api/generated/schema';
import type { CachedList } from './cachedList';

export interface MemberItem {
  profile: ProfileCard;
}

export function getMemberId({ profile }: MemberItem): string {
  return profile.userId;
}

export function removeMember<Item extends MemberItem>(list: CachedList<Item>, userId: string): void {
  list.updateItems((items) => items.filter((item) => getMemberId(item) !== userId));
}

export function prependMember<Item extends MemberItem>(list: CachedList<Item>, newItem: Item): void {
  list.updateItems((items) => [newItem, ...items.filter((item) => getMemberId(item) !== getMemberId(newItem))]);
}

/** Refreshes a list that a screen has loaded. Any other list is refreshed when a screen first shows it. */
export function refreshIfUsed<Item>(list: CachedList<Item>): void {
  const { pageCount, activeRequest } = list.getState();
  if (pageCount > 0 || activeRequest !== null) void list.refresh();
}

/** Discards items that must not be shown any longer, and fetches new ones if a screen has asked for the list. */
export function reloadList<Item>(list: CachedList<Item>): void {
  const { isLoaded, activeRequest, failure } = list.getState();
  list.reset();
  if (isLoaded || activeRequest !== null || failure !== null) void list.refresh();
}
