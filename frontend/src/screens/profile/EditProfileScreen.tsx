import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { getErrorText } from '../../api/errorText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { UnderReviewNotice } from '../../components/UnderReviewNotice';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useIsOnline } from '../../store/connectivityStore';
import { clearDraft, useProfileDraftStore } from '../../store/profileDraftStore';
import { submitProfileEdit, useUnsentEdit } from '../../store/profileStore';
import { confirmAction } from '../../utils/dialog';
import { toProfileUpdate } from '../../utils/profileDraft';
import { showToast } from '../../utils/toast';
import { BackgroundFields } from './form/BackgroundFields';
import { BasicFields } from './form/BasicFields';
import { FormLayout } from './form/FormLayout';
import { InterestFields } from './form/InterestFields';
import { PhotoFields } from './form/PhotoFields';
import { LocationCard } from './LocationCard';

async function confirmDiscard(): Promise<boolean> {
  // A save clears the draft and leaves the screen before React has rendered the change.
  if (useProfileDraftStore.getState().draft === null) return true;
  return confirmAction({
    title: 'Discard your changes?',
    body: 'Your profile will stay the way it was.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function EditProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useProfileForm();
  const isOnline = useIsOnline();
  const hasChanges = useProfileDraftStore((state) => state.draft !== null);
  const isRefused = Boolean(useUnsentEdit()?.refusal);
  const [isSaving, setIsSaving] = useState(false);
  const [saveErrorText, setSaveErrorText] = useState<string | null>(null);
  const hasFieldErrors = Object.values(form.errors).some(Boolean);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      clearDraft();
      navigation.dispatch(data.action);
    }
  });

  async function saveDraft(): Promise<void> {
    Keyboard.dismiss();
    setSaveErrorText(null);
    const update = toProfileUpdate(form.draft);
    if (!form.validate() || update === null) return;
    setIsSaving(true);
    try {
      const outcome = await submitProfileEdit(update);
      clearDraft();
      if (outcome === 'saved') showToast('Profile saved.');
      else showToast('We’ll save your changes when you reconnect.', { tone: 'info' });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (form.showRefusal(error).length === 0) setSaveErrorText(getErrorText(error));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Screen>
      <StackHeader
        title="Edit profile"
        trailing={
          <IconButton icon="eye-outline" label="Preview" onPress={() => navigation.navigate('ProfilePreview')} />
        }
      />
      {!isOnline && <OfflineBanner detail="Changes save when you reconnect." />}
      <FormLayout
        footer={
          <>
            <FieldError message={hasFieldErrors ? 'Some answers need another look.' : saveErrorText} />
            <Button
              label="Save"
              isBusy={isSaving}
              isDisabled={!hasChanges && !isRefused}
              onPress={() => void saveDraft()}
            />
          </>
        }
      >
        <UnderReviewNotice />
        <PhotoFields form={form} />
        <SectionHeader title="The basics" />
        <BasicFields form={form} />
        <LocationCard />
        <SectionHeader title="Where you stand" />
        <BackgroundFields form={form} />
        <SectionHeader title="Your story" />
        <InterestFields form={form} />
      </FormLayout>
    </Screen>
  );
}
