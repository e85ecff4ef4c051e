import { useState, type ReactElement } from 'react';

import type { PrivacyUpdate } from '../../api/generated/schema';
import { SwitchRow } from '../../components/SwitchRow';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { useIsOnline } from '../../store/connectivityStore';
import { savePrivacy } from '../../store/privacyStore';
import { useOwnProfile } from '../../store/profileStore';
import { getMe } from '../../store/sessionStore';
import { confirmAction } from '../../utils/dialog';

type PrivacyFlag = keyof PrivacyUpdate;

/** Says who can still open a hidden profile. Resolves to true if the member chooses to hide their visits too. */
async function explainHiddenProfile(): Promise<boolean> {
  const title = 'Your profile is hidden';
  const body =
    'You’re out of Discover, Swipe and search. People you’ve liked, visited or talked with can still open your profile.';
  if (!getMe()?.profile?.hideVisits) {
    return confirmAction({ title, body, confirmLabel: 'Hide my visits', cancelLabel: 'Not now' });
  }
  await confirmAction({ title, body, confirmLabel: 'OK', cancelLabel: null });
  return false;
}

export function PrivacyRows(): ReactElement {
  const profile = useOwnProfile();
  const isOnline = useIsOnline();
  const { requireUpgrade } = useUpgradeGate();
  const [savingFlag, setSavingFlag] = useState<PrivacyFlag | null>(null);

  async function saveFlag(flag: PrivacyFlag, isOn: boolean): Promise<void> {
    setSavingFlag(flag);
    const isSaved = await savePrivacy({ [flag]: isOn });
    setSavingFlag(null);
    if (isSaved && isOn && flag === 'hideProfile' && (await explainHiddenProfile())) await saveFlag('hideVisits', true);
  }

  function getSwitchProps(flag: PrivacyFlag) {
    return {
      value: profile[flag],
      isBusy: savingFlag === flag,
      // A request carries both flags, so a second one must wait for the first.
      isDisabled: !isOnline || (savingFlag !== null && savingFlag !== flag),
      onValueChange: (isOn: boolean) =>
        isOn ? requireUpgrade(flag, () => void saveFlag(flag, true)) : void saveFlag(flag, false),
    };
  }

  return (
    <>
      <SwitchRow
        icon="footsteps-outline"
        tone="upgrade"
        label="Hide my visits"
        subtitle="Browse without leaving a trace"
        {...getSwitchProps('hideVisits')}
      />
      <SwitchRow
        icon="eye-off-outline"
        tone="upgrade"
        label="Hide my profile"
        subtitle="Your chats stay open"
        {...getSwitchProps('hideProfile')}
      />
    </>
  );
}
