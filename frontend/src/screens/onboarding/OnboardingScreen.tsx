import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useIsOnline } from '../../store/connectivityStore';
import { completeOnboarding } from '../../store/onboarding';
import { setOnboardingStepIndex, useProfileDraftStore } from '../../store/profileDraftStore';
import { toProfileUpdate } from '../../utils/profileDraft';
import { FormStep } from './FormStep';
import { LeaveSheet } from './LeaveSheet';
import { LocationStep } from './LocationStep';
import { ONBOARDING_STEPS } from './onboardingSteps';
import { ProgressHeader } from './ProgressHeader';

export function OnboardingScreen(): ReactElement {
  const form = useProfileForm();
  const isOnline = useIsOnline();
  const stepIndex = useProfileDraftStore((state) => state.onboardingStepIndex);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const step = ONBOARDING_STEPS[stepIndex];

  function goBack(): void {
    if (stepIndex === 0) {
      setIsLeaveSheetOpen(true);
    } else {
      setOnboardingStepIndex(stepIndex - 1);
    }
  }
  useAndroidBack(stepIndex > 0, goBack);

  async function submitProfile(geohash5: string | null): Promise<void> {
    const update = toProfileUpdate(form.draft);
    if (update === null) return setOnboardingStepIndex(0);
    try {
      await completeOnboarding(update, geohash5);
    } catch (error) {
      const [refusedField] = form.showRefusal(error);
      if (refusedField)
        setOnboardingStepIndex(ONBOARDING_STEPS.findIndex(({ fields }) => fields.includes(refusedField)));
      throw error;
    }
  }

  return (
    <Screen>
      <ProgressHeader stepIndex={stepIndex} stepCount={ONBOARDING_STEPS.length} onBack={goBack} />
      {!isOnline && <OfflineBanner detail="Your answers are saved on this phone." />}
      {step ? (
        <FormStep
          key={stepIndex}
          step={step}
          overline={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
          form={form}
          onContinue={() => setOnboardingStepIndex(stepIndex + 1)}
        />
      ) : (
        <LocationStep onFinish={submitProfile} />
      )}
      <LeaveSheet isOpen={isLeaveSheetOpen} onClose={() => setIsLeaveSheetOpen(false)} />
    </Screen>
  );
}
