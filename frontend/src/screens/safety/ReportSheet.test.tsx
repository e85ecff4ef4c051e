import { fireEvent, screen } from '@testing-library/react-native';

import { openReportSheet, type ReportTarget } from '../../store/reportStore';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, goOnline, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { ReportSheet } from './ReportSheet';

const TARGET: ReportTarget = { targetType: 'profile', targetId: 'vanessa', userId: 'vanessa', displayName: 'Vanessa' };

setUpTestApp();

beforeEach(async () => {
  await signIn();
  await renderScreen(ReportSheet);
  await runAndSettle(() => openReportSheet(TARGET));
});

function mockReportRoute() {
  return mockRoute('post', '/reports', () => ({ id: 'report', status: 'open' as const }));
}

function typeNote(note: string): void {
  fireEvent.changeText(screen.getByLabelText('Tell us more'), note);
}

async function submitReport(note = ''): Promise<void> {
  await press('Spam or scam', 'radio');
  typeNote(note);
  await press('Submit report');
}

test('sends the reason and the note, and thanks the reporter', async () => {
  const requests = mockReportRoute();

  await submitReport('Asked for money.');

  expect(requests.map(({ body }) => body)).toEqual([
    { targetType: 'profile', targetId: 'vanessa', reason: 'spam_scam', note: 'Asked for money.' },
  ]);
  expect(screen.getByText('Thank you for your report.')).toBeOnTheScreen();
});

test('offers to block the reported member', async () => {
  mockReportRoute();
  const blockRequests = mockRoute('put', '/blocks/{userId}', () => undefined);
  await submitReport();

  await press(/^Block$/);

  expect(blockRequests.map(({ path }) => path.userId)).toEqual(['vanessa']);
});

test('requires a reason', async () => {
  const requests = mockReportRoute();

  await press('Submit report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('refuses a note above the limit and keeps it', async () => {
  const requests = mockReportRoute();

  await submitReport('🙂'.repeat(501));

  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test.each([
  ['the same target', TARGET, 'Half a thought'],
  ['another target', { ...TARGET, targetId: 'other' }, ''],
])('keeps a closed draft for its own target only: %s', async (_, target, expectedNote) => {
  typeNote('Half a thought');
  await press('Close');

  await runAndSettle(() => openReportSheet(target));

  expect(screen.getByLabelText('Tell us more')).toHaveDisplayValue(expectedNote);
});

test('sends a report that was made offline when the connection returns', async () => {
  const requests = mockReportRoute();
  await goOffline();
  await submitReport();
  expect(requests).toHaveLength(0);

  await goOnline();

  expect(requests).toHaveLength(1);
});

test('shows a refusal and keeps the note', async () => {
  mockRoute('post', '/reports', () => Promise.reject(createHttpError(429, 'report_limit_reached')));

  await submitReport('Asked for money.');
  await runAndSettle(() => openReportSheet(TARGET));

  expect(screen.getByText('You’ve reached today’s report limit.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tell us more')).toHaveDisplayValue('Asked for money.');
});
