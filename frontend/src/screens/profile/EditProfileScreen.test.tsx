import { fireEvent, screen } from '@testing-library/react-native';

import type { ProfileUpdate } from '../../api/generated/schema';
import { getInterruptedSelection } from '../../services/photoFiles';
import { createOwnProfile } from '../../test-utils/factories';
import { createHttpError, mockRoute, type MockRequest } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, goOnline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { EditProfileScreen } from './EditProfileScreen';
import { MyProfileScreen } from './MyProfileScreen';
import { ProfilePreviewScreen } from './ProfilePreviewScreen';

jest.mock('../../services/photoFiles');

async function renderEditor(): Promise<MockRequest<ProfileUpdate>[]> {
  jest.mocked(getInterruptedSelection).mockResolvedValue([]);
  const me = await signIn({ profile: createOwnProfile({ photoKeys: ['first', 'second', 'third'] }) });
  await renderScreen(EditProfileScreen);
  return mockRoute('put', '/me/profile', ({ body }) => ({ ...me, profile: createOwnProfile(body) }));
}

function typeName(displayName: string): void {
  fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
}

function mockProfileRefusal(): void {
  mockRoute('put', '/me/profile', () => {
    throw createHttpError(422, 'invalid_request', { fields: [{ field: 'displayName', reason: 'invalid' }] });
  });
}

async function saveNameOffline(displayName: string): Promise<void> {
  await goOffline();
  typeName(displayName);
  await press('Save');
  screen.unmount();
}

setUpTestApp();

test('Save is disabled again when a change is reverted', async () => {
  await renderEditor();

  typeName('Dan');
  typeName('Daniel');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the birth date cannot be changed', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Birth date, May 15, 1992' })).toBeDisabled();
});

test.each([
  ['Photo 3', 'Make main photo', ['third', 'first', 'second']],
  ['Photo 3', 'Move earlier', ['first', 'third', 'second']],
  ['Photo 1', 'Move later', ['second', 'first', 'third']],
  ['Photo 2', 'Remove', ['first', 'third']],
])('%s with "%s" saves %p', async (photoName, actionName, expectedKeys) => {
  const requests = await renderEditor();
  await press(photoName);
  await press(actionName);

  await press('Save');

  expect(requests[0]?.body.photoKeys).toEqual(expectedKeys);
});

test('the preview shows an unsaved change', async () => {
  await renderEditor();
  typeName('Dan');
  screen.unmount();

  await renderScreen(ProfilePreviewScreen);

  expect(screen.getByText('Dan, 34')).toBeOnTheScreen();
});

test('an invalid field is not sent', async () => {
  const requests = await renderEditor();
  typeName('D');

  await press('Save');

  expect(screen.getByText('Enter a name of at least 2 characters.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a refused save keeps what was typed', async () => {
  await renderEditor();
  mockProfileRefusal();
  typeName('Dan');

  await press('Save');

  expect(screen.getByText(/can’t accept this as written/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Dan');
});

test('an offline edit shows on My profile at once', async () => {
  await renderEditor();
  await saveNameOffline('Dan');

  await renderScreen(MyProfileScreen);

  expect(screen.getByRole('heading', { name: 'Dan, 34' })).toBeOnTheScreen();
});

test('an offline edit is sent on reconnection', async () => {
  const requests = await renderEditor();
  await saveNameOffline('Dan');

  await goOnline();

  expect(requests.map(({ body }) => body.displayName)).toEqual(['Dan']);
});

test('a queued edit that the server refuses is still in the editor', async () => {
  await renderEditor();
  await saveNameOffline('Dan');
  mockProfileRefusal();
  await goOnline();

  await renderScreen(EditProfileScreen);

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Dan');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
