import { renderHook } from '@testing-library/react-native';

import { useArrivedKey } from './useArrivedKey';

function renderWithKey(initialProps: string | undefined) {
  return renderHook((newestKey: string | undefined) => useArrivedKey(newestKey), { initialProps });
}

test('a row of the first page has not arrived', () => {
  const { result, rerender } = renderWithKey(undefined);

  rerender('first');

  expect(result.current).toBeUndefined();
});

test('a row that follows the first page has arrived', () => {
  const { result, rerender } = renderWithKey('first');

  rerender('second');

  expect(result.current).toBe('second');
});
