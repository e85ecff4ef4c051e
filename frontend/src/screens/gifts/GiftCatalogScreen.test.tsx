import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import type { GiftAllowance } from '../../api/generated/schema';
import { createChatMessage, createProfileCard } from '../../test-utils/factories';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, goOnline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { GiftCatalogScreen } from './GiftCatalogScreen';

const RECIPIENT = createProfileCard({ userId: 'hannah', displayName: 'Hannah' });
const FULL_ALLOWANCE: GiftAllowance = { dailyCount: 3, remainingCount: 3, availableAt: null };

setUpTestApp();
beforeEach(async () => {
  await signIn();
  mockRoute('get', '/conversations/with/{userId}', () => ({ profile: RECIPIENT, conversation: null }));
});

function renderCatalog(allowance = FULL_ALLOWANCE) {
  mockRoute('get', '/gifts/allowance', () => allowance);
  return renderScreen(GiftCatalogScreen, { userId: RECIPIENT.userId });
}

function acceptGifts() {
  const allowance = { ...FULL_ALLOWANCE, remainingCount: 2 };
  return mockRoute('post', '/gifts', () => ({ message: createChatMessage({ kind: 'gift', body: 'rose' }), allowance }));
}

test('sends the chosen gift and goes back', async () => {
  const requests = acceptGifts();
  const { onGoBack } = await renderCatalog();

  await press('Send Teddy bear');

  expect(requests).toMatchObject([{ body: { toId: 'hannah', catalogCode: 'teddy-bear' } }]);
  expect(onGoBack).toHaveBeenCalledTimes(1);
});

test('a gift chosen offline is sent on reconnection', async () => {
  const requests = acceptGifts();
  await renderCatalog();
  await goOffline();
  await press('Send Red rose');
  expect(requests).toHaveLength(0);

  await goOnline();

  expect(requests).toHaveLength(1);
});

test('a queued gift counts against the allowance', async () => {
  await renderCatalog();
  await goOffline();

  await press('Send Red rose');

  expect(screen.getByText('2 of 3 free gifts left today')).toBeOnTheScreen();
});

test('a used allowance disables sending and says when it renews', async () => {
  await renderCatalog({ dailyCount: 3, remainingCount: 0, availableAt: addHours(new Date(), 3).toISOString() });

  expect(screen.getByRole('button', { name: 'Send Red rose' })).toBeDisabled();
  expect(screen.getByText(/You can send another at 3:\d\d PM/)).toBeOnTheScreen();
});

test('a refused gift is reported and leaves the allowance unchanged', async () => {
  mockRoute('post', '/gifts', () => Promise.reject(createHttpError(404, 'not_found')));
  await renderCatalog();

  await press('Send Red rose');

  expect(screen.getByText('Unable to send your gift.')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 free gifts left today')).toBeOnTheScreen();
});

test('an unavailable member gets no catalog', async () => {
  mockRoute('get', '/conversations/with/{userId}', () => Promise.reject(createHttpError(404, 'not_found')));

  await renderCatalog();

  expect(screen.getByText('This member isn’t available right now.')).toBeOnTheScreen();
});
