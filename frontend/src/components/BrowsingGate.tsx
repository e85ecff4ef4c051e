import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useUpgradeGate } from '../hooks/useUpgradeGate';
import { savePrivacy, useIsBrowsingLocked } from '../store/privacyStore';
import { useMe } from '../store/sessionStore';
import { sizes } from '../theme';
import { EmptyState } from './EmptyState';

interface BrowsingGateProps {
  /** Keeps the choice clear of the floating tab bar. */
  hasTabBar?: boolean;
  /** Not mounted while browsing is locked, so it loads nothing. */
  children: ReactNode;
}

function BrowsingChoice({ hasTabBar }: { hasTabBar: boolean }): ReactElement {
  const { profile } = useMe();
  const { requireUpgrade } = useUpgradeGate();
  const [isSaving, setIsSaving] = useState(false);
  const hiddenSubject = profile?.hideProfile ? 'Your profile is' : 'Your visits are';

  async function turnOffPrivacy(): Promise<void> {
    setIsSaving(true);
    await savePrivacy({ hideVisits: false, hideProfile: false });
    setIsSaving(false);
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, hasTabBar && styles.tabBarClearance]}>
      <EmptyState
        art="visitors"
        title="Your Gold plan has ended"
        body={`${hiddenSubject} still hidden. To keep browsing, renew or turn off invisible browsing.`}
        action={{ label: 'Renew', onPress: () => requireUpgrade(profile?.hideProfile ? 'hideProfile' : 'hideVisits') }}
        secondaryAction={{ label: 'Turn off and continue', isBusy: isSaving, onPress: () => void turnOffPrivacy() }}
      />
    </ScrollView>
  );
}

/** Replaces a screen's body while invisible browsing has lapsed. */
export function BrowsingGate({ hasTabBar = true, children }: BrowsingGateProps): ReactNode {
  return useIsBrowsingLocked() ? <BrowsingChoice hasTabBar={hasTabBar} /> : children;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  tabBarClearance: { paddingBottom: sizes.tabBarClearance },
});
