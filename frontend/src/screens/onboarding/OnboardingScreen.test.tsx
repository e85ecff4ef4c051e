import { fireEvent, screen } from '@testing-library/react-native';
import { subYears } from 'date-fns';

import type { Me } from '../../api/generated/schema';
import { downscalePhoto, getInterruptedSelection, selectLibraryPhotos } from '../../services/photoFiles';
import { requestLocationPermission } from '../../services/deviceLocation';
import { getDraft, setOnboardingStepIndex, updateDraft } from '../../store/profileDraftStore';
import { getMe, signOut } from '../../store/sessionStore';
import { createDeferred } from '../../test-utils/createDeferred';
import { createOwnProfile } from '../../test-utils/factories';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { restartApp, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { toCalendarDate } from '../../utils/age';
import { createDraft, type ProfileDraft } from '../../utils/profileDraft';
import { OnboardingScreen } from './OnboardingScreen';

jest.mock('../../services/photoFiles');
jest.mock('../../services/deviceLocation');

const PHOTO_STEP_INDEX = 3;
const LOCATION_STEP_INDEX = 4;
const SOURCE = { uri: 'file:///photo.jpg', width: 1200, height: 1600 };
const LOCAL_PHOTO = { ...SOURCE, name: 'photo.jpeg', type: 'image/jpeg' };
const UPLOAD = { key: 'uploaded-key', width: 1200, height: 1600 };

/** Opens `stepIndex` with a complete draft, apart from `changes`. */
async function renderStep(stepIndex: number, changes: Partial<ProfileDraft> = {}): Promise<Me> {
  const me = await signIn({ profile: null });
  updateDraft({ ...createDraft(createOwnProfile()), ...changes });
  setOnboardingStepIndex(stepIndex);
  await renderScreen(OnboardingScreen);
  return me;
}

setUpTestApp();

beforeEach(() => {
  jest.mocked(selectLibraryPhotos).mockResolvedValue([SOURCE]);
  jest.mocked(downscalePhoto).mockResolvedValue(LOCAL_PHOTO);
  jest.mocked(getInterruptedSelection).mockResolvedValue([]);
});

describe('the form', () => {
  test('does not continue without a birth date', async () => {
    await renderStep(0, { birthDate: null });

    await press('Continue');

    expect(screen.getByText('Choose your birth date.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  test('disables Continue for a 17-year-old', async () => {
    await renderStep(0, { birthDate: toCalendarDate(subYears(new Date(), 17)) });

    expect(screen.getByText('You must be 18 or older to join Porchlight.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('asks to confirm the age before step 2', async () => {
    await renderStep(0, { birthDate: toCalendarDate(subYears(new Date(), 32)) });
    await press('Continue');
    expect(screen.getByText('You’re 32?')).toBeOnTheScreen();

    await press('That’s right');

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });

  test('offers account deletion to a member who leaves the first step', async () => {
    await signIn({ profile: null });
    const { onNavigate } = await renderScreen(OnboardingScreen);
    await press('Back');

    await press('Delete account');

    expect(onNavigate).toHaveBeenCalledWith('DeleteAccount', undefined);
  });

  test('disables further hobbies at the limit', async () => {
    await renderStep(2, {
      hobbies: ['baking', 'cars', 'coffee', 'dogs', 'golf', 'hiking', 'horses', 'movies', 'travel'],
    });

    await press('Reading', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Fishing' })).toBeDisabled();
  });

  test('restores its step and text after a restart', async () => {
    await renderStep(2);
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Keeper of the pie recipes.');
    screen.unmount();

    await restartApp();
    await renderScreen(OnboardingScreen);

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Keeper of the pie recipes.');
  });
});

describe('the photo step', () => {
  test('shows progress until the upload finishes', async () => {
    await renderStep(PHOTO_STEP_INDEX, { photos: [] });
    const response = createDeferred<typeof UPLOAD>();
    mockRoute('post', '/media', () => response.promise);

    await press('Add photo 1');
    expect(screen.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeOnTheScreen();
    await runAndSettle(() => response.resolve(UPLOAD));

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('retries a failed upload', async () => {
    await renderStep(PHOTO_STEP_INDEX, { photos: [] });
    await press('Add photo 1');
    mockRoute('post', '/media', () => UPLOAD);

    await press('Retry photo 1');

    expect(getDraft().photos).toMatchObject([{ key: UPLOAD.key }]);
  });

  test('offers a retry for a photo that a limit refused', async () => {
    await renderStep(PHOTO_STEP_INDEX, { photos: [] });
    mockRoute('post', '/media', () => {
      throw createHttpError(429, 'storage_limit_reached', { availableAt: '2099-01-01T12:00:00Z' });
    });

    await press('Add photo 1');

    expect(screen.getByRole('button', { name: 'Retry photo 1' })).toBeOnTheScreen();
  });

  test('explains an oversized file and does not continue with it', async () => {
    await renderStep(PHOTO_STEP_INDEX, { photos: [] });
    mockRoute('post', '/media', () => {
      throw createHttpError(413, 'payload_too_large');
    });

    await press('Add photo 1');
    await press('Continue');

    expect(screen.getByText(/too large/)).toBeOnTheScreen();
    expect(screen.getByText('Step 4 of 4')).toBeOnTheScreen();
  });

  test('shows a failure of the picker and keeps the draft', async () => {
    await renderStep(PHOTO_STEP_INDEX);
    jest.mocked(selectLibraryPhotos).mockRejectedValue(new Error('picker failed'));

    await press('Add photo 2');

    expect(screen.getByText('We couldn’t open that as a photo.')).toBeOnTheScreen();
    expect(getDraft()).toEqual(createDraft(createOwnProfile()));
  });

  test('resumes an upload that a restart interrupted', async () => {
    mockRoute('post', '/media', () => UPLOAD);

    await renderStep(PHOTO_STEP_INDEX, { photos: [{ id: 'interrupted', key: null, source: SOURCE }] });

    expect(getDraft().photos).toMatchObject([{ key: UPLOAD.key }]);
  });

  test('recovers the selection of a picker during which Android restarted the app', async () => {
    mockRoute('post', '/media', () => UPLOAD);
    jest.mocked(getInterruptedSelection).mockResolvedValue([SOURCE]);

    await renderStep(PHOTO_STEP_INDEX, { photos: [] });

    expect(getDraft().photos).toMatchObject([{ key: UPLOAD.key }]);
  });

  test('does not upload a photo for the next member who signs in', async () => {
    await renderStep(PHOTO_STEP_INDEX, { photos: [] });
    const uploads = mockRoute('post', '/media', () => UPLOAD);
    const downscale = createDeferred<typeof LOCAL_PHOTO>();
    jest.mocked(downscalePhoto).mockReturnValue(downscale.promise);
    await press('Add photo 1');
    screen.unmount();
    await runAndSettle(signOut);
    await signIn({ profile: null });

    await runAndSettle(() => downscale.resolve(LOCAL_PHOTO));

    expect(uploads).toEqual([]);
  });
});

describe('the location step', () => {
  test('creates the profile when the permission is denied', async () => {
    const me = await renderStep(LOCATION_STEP_INDEX);
    jest.mocked(requestLocationPermission).mockResolvedValue('denied');
    const savedMe = { ...me, profile: createOwnProfile() };
    mockRoute('put', '/me/profile', () => savedMe);
    mockRoute('get', '/me', () => savedMe);

    await press('Share my area');

    expect(getMe()?.profile).toEqual(createOwnProfile());
  });

  test('keeps the draft when the server is unreachable', async () => {
    await renderStep(LOCATION_STEP_INDEX);

    await press('Not now');

    expect(screen.getByRole('alert', { name: /isn’t answering/ })).toBeOnTheScreen();
    expect(getDraft().displayName).toBe('Daniel');
  });

  test('returns to the field that the server refused', async () => {
    await renderStep(LOCATION_STEP_INDEX);
    mockRoute('put', '/me/profile', () => {
      throw createHttpError(422, 'invalid_request', { fields: [{ field: 'displayName', reason: 'invalid' }] });
    });

    await press('Not now');

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
    expect(screen.getByText(/can’t accept this as written/)).toBeOnTheScreen();
  });

  test('uploads a photo again when the server has removed it', async () => {
    await renderStep(LOCATION_STEP_INDEX, { photos: [{ id: 'old', key: 'expired-key', source: SOURCE }] });
    mockRoute('post', '/media', () => UPLOAD);
    mockRoute('put', '/me/profile', () => {
      throw createHttpError(422, 'media_unavailable');
    });

    await press('Not now');

    expect(getDraft().photos).toMatchObject([{ key: UPLOAD.key }]);
  });
});
