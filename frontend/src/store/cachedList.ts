import { createMemberStore } from './memberStore';

const MAX_PERSISTED_ITEM_COUNT = 30;
const MAX_PERSISTED_LIST_COUNT = 12;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  totalCount?: number;
}

export interface ListState<Item> {
  items: Item[];
  nextCursor: string | null;
  totalCount: number | null;
  /** Whether `items` came from the server, in this run of the app or an earlier one. */
  isLoaded: boolean;
  /** The number of pages fetched in this run of the app. */
  pageCount: number;
  activeRequest: 'refresh' | 'loadMore' | null;
  failure: { request: 'refresh' | 'loadMore'; error: unknown } | null;
}

type ItemsUpdate<Item> = (items: Item[]) => Item[];

export interface CachedList<Item> {
  getState(): ListState<Item>;
  subscribe(listener: () => void): () => void;
  /** Replaces the items with the first page. Like `loadMore`, it records a failure in the state and never rejects. */
  refresh(): Promise<void>;
  loadMore(): Promise<void>;
  /** `update` must be idempotent: it is applied again to the response of a request that is in flight. */
  updateItems(update: ItemsUpdate<Item>): void;
  /** Forgets the items, for example when the filters behind them change. */
  reset(): void;
}

export interface CachedListGroup<Item, Key extends string> {
  getList(key: Key): CachedList<Item>;
  /** Returns the keys of the lists that hold state. */
  getKeys(): Key[];
}

interface ListOptions<Item, Key> {
  /** The storage key, unique among stores. */
  name: string;
  fetchPage(cursor: string | null, key: Key): Promise<Page<Item>>;
  getItemId(item: Item): string;
}

const INITIAL_STATE: ListState<never> = {
  items: [],
  nextCursor: null,
  totalCount: null,
  isLoaded: false,
  pageCount: 0,
  activeRequest: null,
  failure: null,
};

/** Keeps the head of the most recently changed lists. The cursor is dropped because it lies beyond that head. */
function selectPersistedLists<Item, Key>(lists: [Key, ListState<Item>][]): [Key, ListState<Item>][] {
  return lists
    .filter(([, state]) => state.isLoaded)
    .slice(0, MAX_PERSISTED_LIST_COUNT)
    .map(([key, { items, totalCount }]) => [
      key,
      { ...INITIAL_STATE, items: items.slice(0, MAX_PERSISTED_ITEM_COUNT), totalCount, isLoaded: true },
    ]);
}

/** Creates paged, persistent lists that differ only by a key, such as the messages of each conversation. */
export function createCachedListGroup<Item, Key extends string = string>({
  name,
  fetchPage,
  getItemId,
}: ListOptions<Item, Key>): CachedListGroup<Item, Key> {
  const store = createMemberStore<{ lists: [Key, ListState<Item>][] }>(
    { lists: [] },
    { name, partialize: ({ lists }) => ({ lists: selectPersistedLists(lists) }) },
  );
  const listsByKey = new Map<Key, CachedList<Item>>();

  // An item whose rank changed between two requests can appear on both pages.
  function appendNewItems(items: Item[], pageItems: Item[]): Item[] {
    const knownIds = new Set(items.map(getItemId));
    return [...items, ...pageItems.filter((item) => !knownIds.has(getItemId(item)))];
  }

  function createList(key: Key): CachedList<Item> {
    let latestRequestId = 0;
    let updatesDuringRequest: ItemsUpdate<Item>[] = [];

    function getState(): ListState<Item> {
      return store.getState().lists.find(([listKey]) => listKey === key)?.[1] ?? INITIAL_STATE;
    }

    function setState(changes: Partial<ListState<Item>>): void {
      const otherLists = store.getState().lists.filter(([listKey]) => listKey !== key);
      store.setState({ lists: [[key, { ...getState(), ...changes }], ...otherLists] });
    }

    async function loadPage(request: 'refresh' | 'loadMore', cursor: string | null): Promise<void> {
      const requestId = ++latestRequestId;
      // A reset of the list or of the session clears `activeRequest`.
      const isCurrent = () => requestId === latestRequestId && getState().activeRequest !== null;
      updatesDuringRequest = [];
      setState({ activeRequest: request, failure: null });
      try {
        const page = await fetchPage(cursor, key);
        if (!isCurrent()) return;
        const previous = request === 'refresh' ? INITIAL_STATE : getState();
        const fetchedItems = appendNewItems(previous.items, page.items);
        setState({
          items: updatesDuringRequest.reduce((items, update) => update(items), fetchedItems),
          nextCursor: page.nextCursor,
          totalCount: page.totalCount ?? null,
          isLoaded: true,
          pageCount: previous.pageCount + 1,
          activeRequest: null,
        });
      } catch (error) {
        if (isCurrent()) setState({ activeRequest: null, failure: { request, error } });
      }
    }

    return {
      getState,
      subscribe: store.subscribe,
      refresh: () => loadPage('refresh', null),
      async loadMore() {
        const { nextCursor, activeRequest } = getState();
        if (nextCursor !== null && activeRequest === null) await loadPage('loadMore', nextCursor);
      },
      updateItems(update) {
        const { items, isLoaded, activeRequest } = getState();
        if (activeRequest !== null) updatesDuringRequest.push(update);
        if (isLoaded) setState({ items: update(items) });
      },
      reset: () => setState(INITIAL_STATE),
    };
  }

  return {
    getList(key) {
      const list = listsByKey.get(key) ?? createList(key);
      listsByKey.set(key, list);
      return list;
    },
    getKeys: () => store.getState().lists.map(([key]) => key),
  };
}

/** Creates one paged list that survives a restart and is cleared with the session. */
export function createCachedList<Item>(options: ListOptions<Item, 'default'>): CachedList<Item> {
  return createCachedListGroup(options).getList('default');
}
