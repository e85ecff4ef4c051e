import type { ReactElement } from 'react';

import { ChipGroup } from '../../../components/ChipGroup';
import { PickerField } from '../../../components/PickerField';
import type { ProfileForm } from '../../../hooks/useProfileForm';
import { updateDraft } from '../../../store/profileDraftStore';
import { toOptions } from '../../../utils/options';
import { EDUCATION_LABELS, LEANING_LABELS, RELIGION_LABELS } from '../../../utils/profileLabels';

export function BackgroundFields({ form: { draft, errors } }: { form: ProfileForm }): ReactElement {
  return (
    <>
      <ChipGroup
        label="Political leaning"
        options={toOptions(LEANING_LABELS)}
        value={draft.leaning}
        onChange={(leaning) => updateDraft({ leaning })}
        error={errors.leaning}
      />
      <PickerField
        label="Religion"
        options={toOptions(RELIGION_LABELS)}
        value={draft.religion}
        onChange={(religion) => updateDraft({ religion })}
        error={errors.religion}
      />
      <PickerField
        label="Education"
        options={toOptions(EDUCATION_LABELS)}
        value={draft.education}
        onChange={(education) => updateDraft({ education })}
        error={errors.education}
      />
    </>
  );
}
