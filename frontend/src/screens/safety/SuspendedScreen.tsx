import { useEffect, type ReactElement } from 'react';

import type { SuspensionReason } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeleteAccountRow } from '../../components/DeleteAccountRow';
import { ExportDataRow } from '../../components/ExportDataRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
import { TitleHeader } from '../../components/TitleHeader';
import { useConnectivityStore } from '../../store/connectivityStore';
import { refreshMe, signOut, useMe } from '../../store/sessionStore';
import { composeEmail } from '../../utils/composeEmail';

const REASON_TEXTS: Record<SuspensionReason, string> = {
  scam: 'Trying to get money or personal details from other members.',
  spam: 'Sending spam or advertising.',
  harassment: 'Harassing other members.',
  nudity: 'Sharing nudity or sexual content.',
  fake_profile: 'Using a profile that isn’t really you.',
  underage: 'We have reason to believe you’re under 18.',
  other: 'Breaking our community rules.',
};

export function SuspendedScreen(): ReactElement {
  const { suspensionReason, supportEmail } = useMe();
  const isAppActive = useConnectivityStore((state) => state.isAppActive);

  // A suspended member has no socket, so no event announces a reinstatement.
  useEffect(() => {
    if (isAppActive) void refreshMe();
  }, [isAppActive]);

  return (
    <Screen>
      <ScreenScrollView>
        <TitleHeader
          overline="Porchlight"
          title="Your account is suspended"
          subtitle="Other members can’t see your profile or messages, and you can’t contact them."
        />
        <Card tone="tint">
          <AppText variant="overline" color="primary" role="heading">
            Reason
          </AppText>
          <AppText variant="quote">{REASON_TEXTS[suspensionReason ?? 'other']}</AppText>
        </Card>
        <SettingsCard title="Think we got it wrong?">
          <SettingsRow
            icon="mail-outline"
            label="Write to support"
            subtitle={supportEmail}
            onPress={() => void composeEmail(supportEmail)}
          />
        </SettingsCard>
        <SettingsCard title="Account">
          <ExportDataRow />
          <SettingsRow icon="log-out-outline" label="Sign out" hasChevron={false} onPress={() => void signOut()} />
          <DeleteAccountRow />
        </SettingsCard>
      </ScreenScrollView>
    </Screen>
  );
}
