import { useState, type ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import { SwitchRow } from '../../components/SwitchRow';
import { useCachedValue } from '../../hooks/useCachedValue';
import { callPreferences, setIsContactsOnly } from '../../store/calls/callPreferences';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../utils/toast';

export function CallPreferenceRow(): ReactElement {
  const isOnline = useIsOnline();
  const { value: preferences } = useCachedValue(callPreferences);
  const [isSaving, setIsSaving] = useState(false);

  async function handleChange(isContactsOnly: boolean): Promise<void> {
    setIsSaving(true);
    try {
      await setIsContactsOnly(isContactsOnly);
    } catch (error) {
      showToast('We couldn’t save that.', { tone: 'error', detail: getErrorText(error) });
    }
    setIsSaving(false);
  }

  return (
    <SwitchRow
      icon="call-outline"
      label="Limit calls"
      subtitle="Calls only from people I’ve written to"
      value={preferences?.isContactsOnly ?? false}
      isBusy={isSaving}
      isDisabled={!isOnline || preferences === null}
      onValueChange={(value) => void handleChange(value)}
    />
  );
}
