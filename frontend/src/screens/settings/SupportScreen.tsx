import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { StackHeader } from '../../components/StackHeader';
import { useMe } from '../../store/sessionStore';
import { composeEmail } from '../../utils/composeEmail';
import { showToast } from '../../utils/toast';

export function SupportScreen(): ReactElement {
  const { supportEmail } = useMe();

  async function copyAddress(): Promise<void> {
    await Clipboard.setStringAsync(supportEmail);
    showToast('Address copied.');
  }

  return (
    <Screen>
      <StackHeader title="Support" />
      <ScrollingEmptyState
        art="inbox"
        title="Drop us a line"
        body={`Write to ${supportEmail} from the address you sign in with, so we can find your account.`}
        action={{ label: 'Email support', icon: 'mail-outline', onPress: () => void composeEmail(supportEmail) }}
        secondaryAction={{ label: 'Copy address', onPress: () => void copyAddress() }}
      />
    </Screen>
  );
}
