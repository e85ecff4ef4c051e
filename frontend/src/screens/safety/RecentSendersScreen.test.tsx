import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { RecentSendersScreen } from './RecentSendersScreen';
import { ReportSheet } from './ReportSheet';

const DELETED_SENDER = {
  userId: 'deleted',
  displayName: null,
  lastMessageId: 'last-message',
  lastMessageAt: '2026-03-01T12:00:00Z',
  isBlocked: false,
};

function ScreenWithSheet(): ReactElement {
  return (
    <>
      <RecentSendersScreen />
      <ReportSheet />
    </>
  );
}

setUpTestApp();

beforeEach(async () => {
  await signIn();
  mockRoute('get', '/recent-senders', () => ({ items: [DELETED_SENDER], nextCursor: null }));
  await renderScreen(ScreenWithSheet);
  await press('Report or block this member');
});

test('reports the last message of a deleted sender', async () => {
  const requests = mockRoute('post', '/reports', () => ({ id: 'report', status: 'open' as const }));

  await press(/^Report$/);
  await press('Harassment', 'radio');
  await press('Submit report');

  expect(requests[0]?.body).toMatchObject({ targetType: 'message', targetId: 'last-message' });
});

test('marks a sender as blocked', async () => {
  mockRoute('put', '/blocks/{userId}', () => undefined);

  await press(/^Block$/);
  await press(/^Block$/);

  expect(screen.getByText(/· Blocked$/)).toBeOnTheScreen();
});
