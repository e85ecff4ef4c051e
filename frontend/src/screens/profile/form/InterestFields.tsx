import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { TextField } from '../../../components/TextField';
import type { ProfileForm } from '../../../hooks/useProfileForm';
import { updateDraft } from '../../../store/profileDraftStore';
import { useMe } from '../../../store/sessionStore';
import { toOptions } from '../../../utils/options';
import { HOBBY_LABELS } from '../../../utils/profileLabels';

export function InterestFields({ form: { draft, errors } }: { form: ProfileForm }): ReactElement {
  const { limits } = useMe();
  return (
    <>
      <TextField
        label="Bio"
        isOptional
        multiline
        placeholder="What does a good Sunday look like? Who do you hope to meet?"
        value={draft.bio}
        onChangeText={(bio) => updateDraft({ bio })}
        maxCodePoints={limits.maxBioLength}
        error={errors.bio}
        style={styles.bio}
      />
      <ChipGroup
        isMultiple
        label="Hobbies"
        layout="wrap"
        options={toOptions(HOBBY_LABELS)}
        value={draft.hobbies}
        onChange={(hobbies) => updateDraft({ hobbies })}
        maxCount={limits.maxHobbyCount}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bio: { minHeight: 136 },
});
