import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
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
      <ScreenScrollView>
        <EmptyState
          art="offline"
          title="We couldn’t sign you in"
          body="Porchlight isn’t answering right now. Check your connection and try again."
          action={{ label: 'Try again', icon: 'refresh', isBusy: isRetrying, onPress: handleRetry }}
          secondaryAction={{ label: 'Sign out', onPress: signOut }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
