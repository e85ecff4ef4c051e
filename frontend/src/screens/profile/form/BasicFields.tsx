import type { ReactElement } from 'react';

import { ChipGroup } from '../../../components/ChipGroup';
import { TextField } from '../../../components/TextField';
import type { ProfileForm } from '../../../hooks/useProfileForm';
import { updateDraft } from '../../../store/profileDraftStore';
import { useMe } from '../../../store/sessionStore';
import { toOptions } from '../../../utils/options';
import { GENDER_LABELS, SEEKING_LABELS } from '../../../utils/profileLabels';
import { BirthDateField } from './BirthDateField';

export function BasicFields({ form: { draft, errors } }: { form: ProfileForm }): ReactElement {
  const { profile } = useMe();
  return (
    <>
      <TextField
        label="Display name"
        placeholder="Your first name"
        value={draft.displayName}
        onChangeText={(displayName) => updateDraft({ displayName })}
        error={errors.displayName}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <BirthDateField
        value={draft.birthDate}
        onChange={(birthDate) => updateDraft({ birthDate })}
        isLocked={profile !== null}
        error={errors.birthDate}
      />
      <ChipGroup
        label="I am a"
        options={toOptions(GENDER_LABELS)}
        value={draft.gender}
        onChange={(gender) => updateDraft({ gender })}
        error={errors.gender}
      />
      <ChipGroup
        isMultiple
        label="I’d like to meet"
        options={toOptions(SEEKING_LABELS)}
        value={draft.seeking}
        onChange={(seeking) => updateDraft({ seeking })}
        error={errors.seeking}
      />
    </>
  );
}
