import { createDraft, type ProfileDraft } from '../utils/profileDraft';
import { createMemberStore } from './memberStore';
import { getEditBaseline, useEditBaseline } from './profileStore';

interface ProfileDraftState {
  /** Null while nothing differs from the edit baseline. */
  draft: ProfileDraft | null;
  onboardingStepIndex: number;
}

const INITIAL_STATE: ProfileDraftState = { draft: null, onboardingStepIndex: 0 };

/** The form of Onboarding and of Edit profile. It is persistent because Android can restart the app mid-way. */
export const useProfileDraftStore = createMemberStore(INITIAL_STATE, { name: 'profileDraft' });

export function getDraft(): ProfileDraft {
  return useProfileDraftStore.getState().draft ?? createDraft(getEditBaseline());
}

export function useProfileDraft(): ProfileDraft {
  const baseline = useEditBaseline();
  return useProfileDraftStore((state) => state.draft) ?? createDraft(baseline);
}

export function updateDraft(changes: Partial<ProfileDraft>): void {
  const draft = { ...getDraft(), ...changes };
  const isUnchanged = JSON.stringify(draft) === JSON.stringify(createDraft(getEditBaseline()));
  useProfileDraftStore.setState({ draft: isUnchanged ? null : draft });
}

export function clearDraft(): void {
  useProfileDraftStore.setState(INITIAL_STATE);
}

export function setOnboardingStepIndex(onboardingStepIndex: number): void {
  useProfileDraftStore.setState({ onboardingStepIndex });
}
