import type { ComponentType } from 'react';

import type { ProfileForm } from '../../hooks/useProfileForm';
import type { DraftField } from '../../utils/profileDraft';
import { BackgroundFields } from '../profile/form/BackgroundFields';
import { BasicFields } from '../profile/form/BasicFields';
import { InterestFields } from '../profile/form/InterestFields';
import { PhotoFields } from '../profile/form/PhotoFields';

export interface OnboardingStep {
  title: string;
  subtitle: string;
  fields: readonly DraftField[];
  Fields: ComponentType<{ form: ProfileForm }>;
}

/** The optional location request follows the last step. */
export const ONBOARDING_STEPS: readonly OnboardingStep[] = [
  {
    title: 'Let’s start with you',
    subtitle: 'Members see your age, never your birth date.',
    fields: ['displayName', 'birthDate', 'gender', 'seeking'],
    Fields: BasicFields,
  },
  {
    title: 'Where you stand',
    subtitle: 'Only signed-in members can see this.',
    fields: ['leaning', 'religion', 'education'],
    Fields: BackgroundFields,
  },
  {
    title: 'Tell your story',
    subtitle: 'Give folks a reason to say hello.',
    fields: ['bio', 'hobbies'],
    Fields: InterestFields,
  },
  {
    title: 'Put a face to the name',
    subtitle: 'Add 1 to 6 photos. Lead with a clear one of you.',
    fields: ['photos'],
    Fields: PhotoFields,
  },
];
