import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { MotionView } from '../../components/MotionView';
import { TitleHeader } from '../../components/TitleHeader';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { getAge, toCalendarDate } from '../../utils/age';
import { confirmAction } from '../../utils/dialog';
import { FormLayout } from '../profile/form/FormLayout';
import type { OnboardingStep } from './onboardingSteps';

interface FormStepProps {
  step: OnboardingStep;
  overline: string;
  form: ProfileForm;
  onContinue: () => void;
}

function confirmAge(birthDate: string): Promise<boolean> {
  return confirmAction({
    title: `You’re ${getAge(birthDate, toCalendarDate(new Date()))}?`,
    body: 'You won’t be able to change your birth date later.',
    confirmLabel: 'That’s right',
    cancelLabel: 'Change it',
  });
}

export function FormStep({ step, overline, form, onContinue }: FormStepProps): ReactElement {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const birthDate = step.fields.includes('birthDate') ? form.draft.birthDate : null;
  const isUnderage = birthDate !== null && form.errors.birthDate !== undefined;
  // On a small screen, the invalid one of several fields can be scrolled out of view.
  const hasErrorSummary = wasSubmitted && step.fields.length > 1 && step.fields.some((field) => form.errors[field]);

  async function handleContinue(): Promise<void> {
    Keyboard.dismiss();
    setWasSubmitted(true);
    if (!form.validate(step.fields)) return;
    if (birthDate === null || (await confirmAge(birthDate))) onContinue();
  }

  return (
    <FormLayout
      footer={
        <>
          {hasErrorSummary && <FieldError message="Some answers above need another look." />}
          <Button label="Continue" isDisabled={isUnderage} onPress={() => void handleContinue()} />
        </>
      }
    >
      <MotionView animation="slideUp">
        <TitleHeader overline={overline} title={step.title} subtitle={step.subtitle} />
      </MotionView>
      <step.Fields form={form} />
    </FormLayout>
  );
}
