import { useState, type ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { getServices } from '../../services/services';
import { queueLocation, shareLocation, useIsLocationShared } from '../../store/locationStore';
import { confirmAction } from '../../utils/dialog';
import { showToast } from '../../utils/toast';

async function offerSystemSettings(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Location access is off',
    body: 'Allow approximate location for Porchlight in your phone’s Settings, then try again.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await getServices().openSettings();
}

/** Its changes apply at once, independently of the form's Save button. */
export function LocationCard(): ReactElement {
  const isShared = useIsLocationShared();
  const [isLocating, setIsLocating] = useState(false);

  async function updateLocation(): Promise<void> {
    setIsLocating(true);
    try {
      const status = await shareLocation();
      if (status === 'denied') {
        void offerSystemSettings();
      } else if (status === 'unavailable') {
        showToast('We couldn’t find your area.', { tone: 'error', detail: 'Check that location services are on.' });
      } else {
        showToast('Your area is up to date.');
      }
    } catch (error) {
      showToast(getErrorText(error), { tone: 'error' });
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <SettingsCard title="Location">
      <SwitchRow
        icon="location-outline"
        label="Share my area"
        subtitle="Others see only a range"
        value={isShared}
        isBusy={isLocating && !isShared}
        isDisabled={isLocating && isShared}
        onValueChange={(shouldShare) => (shouldShare ? void updateLocation() : queueLocation(null))}
      />
      {isShared && (
        <SettingsRow
          icon="refresh-outline"
          label="Update my area"
          hasChevron={false}
          isBusy={isLocating}
          onPress={() => void updateLocation()}
        />
      )}
    </SettingsCard>
  );
}
