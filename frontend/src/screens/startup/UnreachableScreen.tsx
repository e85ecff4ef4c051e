import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { restoreSession, signOut } from '../../store/sessionStore';

export function UnreachableScreen(): ReactElement {
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleRetry(): Promise<void> {
    setIsRetrying(true);
    await restoreSession();
    setIsRetrying(false);
  }

  return (
    <Screen>
      <ScrollingEmptyState
        art="offline"
        title="We couldn’t sign you in"
        body="Porchlight isn’t answering right now. Check your connection and try again."
        action={{ label: 'Try again', icon: 'refresh', isBusy: isRetrying, onPress: handleRetry }}
        secondaryAction={{ label: 'Sign out', onPress: signOut }}
      />
    </Screen>
  );
}
