import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, emitServerEvent, goOffline, goOnline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { ScamWarningSheet } from './ScamWarningSheet';

setUpTestApp();

beforeEach(async () => {
  await signIn();
  await renderScreen(ScamWarningSheet);
  mockRoute('get', '/scam-warnings', () => ({ items: [{ id: 'warning', displayName: 'Vanessa' }], nextCursor: null }));
});

test('warns a member who was offline when the connection returns', async () => {
  await goOffline();

  await goOnline();
  await advanceTime();

  expect(screen.getByText(/We suspended Vanessa/)).toBeOnTheScreen();
});

test('acknowledges a live warning and does not show it again', async () => {
  const requests = mockRoute('delete', '/scam-warnings/{id}', () => undefined);
  await emitServerEvent({ type: 'scam_warning.new' });

  await press('I understand');
  await emitServerEvent({ type: 'scam_warning.new' });

  expect(requests.map(({ path }) => path.id)).toEqual(['warning']);
  expect(screen.queryByText(/We suspended/)).toBeNull();
});
