import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ApiError } from '../api/ApiError';
import { useCachedList } from '../hooks/useCachedList';
import { createCachedList, type Page } from '../store/cachedList';
import { createDeferred } from '../test-utils/createDeferred';
import { press } from '../test-utils/press';
import { renderScreen } from '../test-utils/renderScreen';
import { goOffline, goOnline, setUpTestApp, signIn } from '../test-utils/testApp';
import { ListStateView } from './ListStateView';

const fetchPage = jest.fn<Promise<Page<string>>, []>();
const nameList = createCachedList<string>({ name: 'names', fetchPage, getItemId: (name) => name });

function NameListScreen() {
  const list = useCachedList(nameList);
  return (
    <ListStateView list={list} skeleton={null} empty={<Text>No names</Text>} errorTitle="We couldn’t load names">
      <Text>{list.items.join()}</Text>
    </ListStateView>
  );
}

function respondWith(items: string[]): void {
  fetchPage.mockResolvedValue({ items, nextCursor: null });
}

setUpTestApp();
beforeEach(async () => {
  fetchPage.mockRejectedValue(ApiError.createUnreachable('timeout'));
  await signIn();
});

test('shows the skeleton during the first request', async () => {
  fetchPage.mockReturnValue(createDeferred<Page<string>>().promise);

  await renderScreen(NameListScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for a list without items', async () => {
  respondWith([]);

  await renderScreen(NameListScreen);

  expect(screen.getByText('No names')).toBeOnTheScreen();
});

test('"Try again" recovers from a failed first request', async () => {
  await renderScreen(NameListScreen);
  respondWith(['Grace']);

  await press('Try again');

  expect(screen.getByText('Grace')).toBeOnTheScreen();
});

test('shows cached items with "Try again" when the server is unreachable', async () => {
  fetchPage.mockResolvedValueOnce({ items: ['Grace'], nextCursor: null });
  await nameList.refresh();

  await renderScreen(NameListScreen);

  expect(screen.getByText('Grace')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('shows cached items under the offline banner', async () => {
  respondWith(['Grace']);
  await renderScreen(NameListScreen);

  await goOffline();

  expect(screen.getByText('Offline.')).toBeOnTheScreen();
  expect(screen.getByText('Grace')).toBeOnTheScreen();
});

test('loads when the connection returns', async () => {
  await goOffline();
  await renderScreen(NameListScreen);
  respondWith(['Grace']);

  await goOnline();

  expect(screen.getByText('Grace')).toBeOnTheScreen();
});
