import { useState, type ReactElement } from 'react';

import { getErrorText } from '../../api/errorText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { locateDevice } from '../../store/locationStore';
import { showToast } from '../../utils/toast';

type Choice = 'share' | 'skip';

interface LocationStepProps {
  /** Creates the profile. Its rejection is shown here. */
  onFinish: (geohash5: string | null) => Promise<void>;
}

export function LocationStep({ onFinish }: LocationStepProps): ReactElement {
  const [pendingChoice, setPendingChoice] = useState<Choice | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function submitChoice(choice: Choice): Promise<void> {
    setPendingChoice(choice);
    setErrorText(null);
    try {
      const result = choice === 'share' ? await locateDevice() : null;
      await onFinish(result?.status === 'located' ? result.geohash5 : null);
      if (result !== null && result.status !== 'located') {
        showToast('Location is off for now.', { tone: 'info', detail: 'You can turn it on in Edit profile.' });
      }
    } catch (error) {
      setErrorText(getErrorText(error));
    } finally {
      setPendingChoice(null);
    }
  }

  return (
    <>
      <ScrollingEmptyState
        art="location"
        title="See who’s close to home"
        body="We keep only your general area, never your exact spot. Members see a range, like “Under 50 km.”"
      />
      <ScreenFooter>
        <FieldError message={errorText} />
        <Button
          label="Share my area"
          icon="location-outline"
          isBusy={pendingChoice === 'share'}
          isDisabled={pendingChoice === 'skip'}
          onPress={() => void submitChoice('share')}
        />
        <Button
          label="Not now"
          variant="text"
          size="compact"
          isBusy={pendingChoice === 'skip'}
          isDisabled={pendingChoice === 'share'}
          onPress={() => void submitChoice('skip')}
        />
      </ScreenFooter>
    </>
  );
}
