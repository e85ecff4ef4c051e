import { useState } from 'react';

import { ApiError, hasErrorCode } from '../api/ApiError';
import { getErrorText } from '../api/errorText';
import { reuploadNewPhotos } from '../store/draftPhotos';
import { getDraft, useProfileDraft } from '../store/profileDraftStore';
import { useMe } from '../store/sessionStore';
import { toCalendarDate } from '../utils/age';
import {
  getCompletenessErrors,
  getLimitErrors,
  type DraftErrors,
  type DraftField,
  type ProfileDraft,
} from '../utils/profileDraft';

const REFUSED_TEXT = 'We can’t accept this as written. Try removing unusual characters.';

export interface ProfileForm {
  draft: ProfileDraft;
  /** The errors to show now. */
  errors: DraftErrors;
  /** Reveals the errors of `fields`, or of every field, and returns whether they are all valid. */
  validate: (fields?: readonly DraftField[]) => boolean;
  /** Shows a failed save beside the fields that caused it, and returns those fields. */
  showRefusal: (error: unknown) => DraftField[];
}

function getRefusalErrors(error: unknown): DraftErrors {
  if (hasErrorCode(error, 'underage') || hasErrorCode(error, 'birth_date_locked')) {
    return { birthDate: getErrorText(error) };
  }
  if (hasErrorCode(error, 'media_unavailable')) {
    return { photos: 'Some photos had expired. Check that they’re all here, then try again.' };
  }
  const errors: DraftErrors = {};
  for (const { field } of error instanceof ApiError ? error.details.fields : []) {
    if (field === 'displayName' || field === 'bio') errors[field] = REFUSED_TEXT;
  }
  return errors;
}

function listFields(values: Partial<Record<DraftField, unknown>>): DraftField[] {
  return Object.keys(getDraft()).filter((field): field is DraftField => field in values);
}

/** Validation state for the draft that Onboarding and Edit profile share. */
export function useProfileForm(): ProfileForm {
  const { limits } = useMe();
  const draft = useProfileDraft();
  const [submittedFields, setSubmittedFields] = useState<readonly DraftField[]>([]);
  const [refusal, setRefusal] = useState<{ draft: ProfileDraft; errors: DraftErrors } | null>(null);

  const limitErrors = getLimitErrors(draft, limits, toCalendarDate(new Date()));
  const completenessErrors = getCompletenessErrors(draft, limits);
  const errors: DraftErrors = {};
  for (const field of listFields(draft)) {
    // Uploading the photos again changes their keys, which must not hide the explanation.
    const isRefusalCurrent = field === 'photos' || refusal?.draft[field] === draft[field];
    errors[field] =
      limitErrors[field] ??
      (isRefusalCurrent ? refusal?.errors[field] : undefined) ??
      (submittedFields.includes(field) ? completenessErrors[field] : undefined);
  }

  function validate(fields: readonly DraftField[] = listFields(draft)): boolean {
    setSubmittedFields(fields);
    setRefusal(null);
    return fields.every((field) => !limitErrors[field] && !completenessErrors[field]);
  }

  function showRefusal(error: unknown): DraftField[] {
    const refusalErrors = getRefusalErrors(error);
    setRefusal({ draft, errors: refusalErrors });
    if (hasErrorCode(error, 'media_unavailable')) void reuploadNewPhotos();
    return listFields(refusalErrors);
  }

  return { draft, errors, validate, showRefusal };
}
