import { createDeferred } from '../test-utils/createDeferred';
import { restartApp, setUpTestApp, signIn } from '../test-utils/testApp';
import { createCachedList, createCachedListGroup, type Page } from './cachedList';
import { clearSession } from './sessionStore';

const fetchPage = jest.fn<Promise<Page<string>>, [string | null]>();
const list = createCachedList<string>({ name: 'testList', fetchPage, getItemId: (item) => item });
const group = createCachedListGroup<string>({ name: 'testGroup', fetchPage, getItemId: (item) => item });

setUpTestApp();
beforeEach(() => signIn());

async function loadFirstPage(items: string[], nextCursor: string | null = null): Promise<void> {
  fetchPage.mockResolvedValueOnce({ items, nextCursor });
  await list.refresh();
}

test('appends the next page without the items that it repeats', async () => {
  await loadFirstPage(['a', 'b'], 'cursor');
  fetchPage.mockResolvedValueOnce({ items: ['b', 'c'], nextCursor: null });

  await list.loadMore();

  expect(fetchPage).toHaveBeenLastCalledWith('cursor', 'default');
  expect(list.getState().items).toEqual(['a', 'b', 'c']);
});

test('keeps its items when a refresh fails', async () => {
  await loadFirstPage(['a']);
  fetchPage.mockRejectedValueOnce(new Error('unreachable'));

  await list.refresh();

  expect(list.getState()).toMatchObject({ items: ['a'], failure: { request: 'refresh' } });
});

test('ignores the response of a superseded refresh', async () => {
  const slowPage = createDeferred<Page<string>>();
  fetchPage.mockReturnValueOnce(slowPage.promise);
  const slowRefresh = list.refresh();
  await loadFirstPage(['current']);

  slowPage.resolve({ items: ['stale'], nextCursor: null });
  await slowRefresh;

  expect(list.getState().items).toEqual(['current']);
});

test('applies an update made during a request to its response', async () => {
  const page = createDeferred<Page<string>>();
  fetchPage.mockReturnValueOnce(page.promise);
  const refresh = list.refresh();

  list.updateItems((items) => items.filter((item) => item !== 'blocked'));
  page.resolve({ items: ['a', 'blocked'], nextCursor: null });
  await refresh;

  expect(list.getState().items).toEqual(['a']);
});

test('drops a response that arrives after the session was cleared', async () => {
  const page = createDeferred<Page<string>>();
  fetchPage.mockReturnValueOnce(page.promise);
  const refresh = list.refresh();

  await clearSession();
  page.resolve({ items: ['a'], nextCursor: null });
  await refresh;

  expect(list.getState()).toMatchObject({ items: [], isLoaded: false });
});

test('restores the first 30 items after a restart', async () => {
  const items = Array.from({ length: 50 }, (_, index) => `item-${index}`);
  await loadFirstPage(items, 'cursor');

  await restartApp();

  expect(list.getState()).toMatchObject({ items: items.slice(0, 30), isLoaded: true, nextCursor: null });
});

test('restores only the 12 most recently changed lists of a group', async () => {
  const keys = Array.from({ length: 15 }, (_, index) => `key-${index}`);
  for (const key of keys) {
    fetchPage.mockResolvedValueOnce({ items: ['a'], nextCursor: null });
    await group.getList(key).refresh();
  }

  await restartApp();

  expect(group.getKeys()).toEqual(keys.slice(3).reverse());
});
