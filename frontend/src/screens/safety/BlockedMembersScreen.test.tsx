import { fireEvent, screen, within } from '@testing-library/react-native';

import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, setUpTestApp, signIn } from '../../test-utils/testApp';
import { BlockedMembersScreen } from './BlockedMembersScreen';

const BLOCKED_MEMBER = { userId: 'vanessa', displayName: 'Vanessa', blockedAt: '2026-03-01T12:00:00Z' };

setUpTestApp();

beforeEach(async () => {
  await signIn();
  mockRoute('get', '/blocks', () => ({ items: [BLOCKED_MEMBER], nextCursor: null }));
  await renderScreen(BlockedMembersScreen);
});

async function unblockMember(): Promise<void> {
  await press('Unblock Vanessa');
  fireEvent.press(within(screen.getByLabelText('Unblock Vanessa?')).getByRole('button', { name: 'Unblock' }));
  await advanceTime();
}

test('unblocks a member after confirmation', async () => {
  const requests = mockRoute('delete', '/blocks/{userId}', () => undefined);

  await unblockMember();

  expect(requests.map(({ path }) => path.userId)).toEqual(['vanessa']);
  expect(screen.getByText('No one is blocked')).toBeOnTheScreen();
});

test('shows the member again when the server refuses', async () => {
  mockRoute('delete', '/blocks/{userId}', () => Promise.reject(createHttpError(422, 'invalid_request')));

  await unblockMember();

  expect(screen.getByText('We couldn’t unblock Vanessa.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unblock Vanessa' })).toBeOnTheScreen();
});
