import { useEffect, useState, type ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import { SwitchRow } from '../../components/SwitchRow';
import {
  refreshCallPreferences,
  setIsContactsOnly,
  useCallPreferenceStore,
} from '../../store/calls/callPreferenceStore';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../utils/toast';

export function CallPreferenceRow(): ReactElement {
  const isOnline = useIsOnline();
  const isContactsOnly = useCallPreferenceStore((state) => state.isContactsOnly);
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => {
    if (isOnline) void refreshCallPreferences();
  }, [isOnline]);

  async function handleChange(value: boolean): Promise<void> {
    setIsSaving(true);
    try {
      await setIsContactsOnly(value);
    } catch (error) {
      showToast('We couldn’t save that', { tone: 'error', detail: getErrorText(error) });
    }
    setIsSaving(false);
  }

  return (
    <SwitchRow
      icon="call-outline"
      label="Limit calls"
      subtitle="Calls only from people I’ve written to"
      value={isContactsOnly}
      isBusy={isSaving}
      isDisabled={!isOnline}
      onValueChange={(value) => void handleChange(value)}
    />
  );
}
