import type { Education, Gender, Hobby, Leaning, Limits, ProfileUpdate, Religion } from '../api/generated/schema';
import type { SourcePhoto } from '../services/photoFiles';
import { getAge } from './age';
import { countCodePoints } from './text';

export interface DraftPhoto {
  id: string;
  /** Null until the upload succeeds. */
  key: string | null;
  /** Null for a photo that the profile already has. */
  source: SourcePhoto | null;
}

export interface ProfileDraft {
  displayName: string;
  birthDate: string | null;
  gender: Gender | null;
  seeking: Gender[];
  leaning: Leaning | null;
  religion: Religion | null;
  education: Education | null;
  hobbies: Hobby[];
  bio: string;
  photos: DraftPhoto[];
}

export type DraftField = keyof ProfileDraft;
export type DraftErrors = Partial<Record<DraftField, string>>;

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** Returns the draft that equals `profile`, or an empty one for null. */
export function createDraft(profile: ProfileUpdate | null): ProfileDraft {
  return {
    displayName: profile?.displayName ?? '',
    birthDate: profile?.birthDate ?? null,
    gender: profile?.gender ?? null,
    seeking: profile?.seeking ?? [],
    leaning: profile?.leaning ?? null,
    religion: profile?.religion ?? null,
    education: profile?.education ?? null,
    hobbies: profile?.hobbies ?? [],
    bio: profile?.bio ?? '',
    photos: profile?.photoKeys.map((key) => ({ id: key, key, source: null })) ?? [],
  };
}

/** Returns the errors of values that are beyond a limit, which a form shows as soon as they are entered. */
export function getLimitErrors(draft: ProfileDraft, limits: Limits, today: string): DraftErrors {
  const errors: DraftErrors = {};
  if (countCodePoints(draft.displayName.trim()) > limits.maxDisplayNameLength) {
    errors.displayName = `Keep your name to ${limits.maxDisplayNameLength} characters.`;
  }
  if (draft.birthDate !== null && getAge(draft.birthDate, today) < limits.minAge) {
    errors.birthDate = `You must be ${limits.minAge} or older to join Porchlight.`;
  }
  if (countCodePoints(draft.bio) > limits.maxBioLength) {
    errors.bio = `Keep your bio to ${limits.maxBioLength} characters.`;
  }
  return errors;
}

/** Returns the errors of values that are missing or unfinished, which a form shows once it is submitted. */
export function getCompletenessErrors(draft: ProfileDraft, limits: Limits): DraftErrors {
  const errors: DraftErrors = {};
  if (countCodePoints(draft.displayName.trim()) < limits.minDisplayNameLength) {
    errors.displayName = `Enter a name of at least ${limits.minDisplayNameLength} characters.`;
  } else if (!LETTER_OR_DIGIT_PATTERN.test(draft.displayName)) {
    errors.displayName = 'Your name needs a letter or a number.';
  }
  if (draft.birthDate === null) errors.birthDate = 'Choose your birth date.';
  if (draft.gender === null) errors.gender = 'Choose the one that describes you.';
  if (draft.seeking.length === 0) errors.seeking = 'Choose who you’d like to meet.';
  if (draft.leaning === null) errors.leaning = 'Choose the closest fit.';
  if (draft.religion === null) errors.religion = 'Choose a religion, or “Prefer not to say.”';
  if (draft.education === null) errors.education = 'Choose your education, or “Prefer not to say.”';
  if (draft.photos.length === 0) {
    errors.photos = 'Add at least one photo.';
  } else if (draft.photos.some((photo) => photo.key === null)) {
    errors.photos = 'Every photo needs to finish uploading, or be removed.';
  }
  return errors;
}

/** Returns the request body for `draft`, without photos that have no key, or null while a choice is missing. */
export function toProfileUpdate(draft: ProfileDraft): ProfileUpdate | null {
  const { displayName, birthDate, gender, seeking, leaning, religion, education, hobbies, bio, photos } = draft;
  if (birthDate === null || gender === null || leaning === null || religion === null || education === null) {
    return null;
  }
  return {
    displayName: displayName.trim(),
    birthDate,
    gender,
    seeking,
    leaning,
    religion,
    education,
    hobbies,
    bio: bio.trim(),
    photoKeys: photos.flatMap((photo) => photo.key ?? []),
  };
}
