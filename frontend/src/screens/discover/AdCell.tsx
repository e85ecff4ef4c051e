import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { getAdImageSource } from '../../api/discover';
import type { AdCard } from '../../api/generated/schema';
import { GridCell } from '../../components/grid/GridCell';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { durationsMs } from '../../theme';
import { confirmAction } from '../../utils/dialog';
import { showToast } from '../../utils/toast';

async function openAdLink(linkUrl: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Leave Porchlight?',
    body: `This opens ${linkUrl} in your browser. We tell the advertiser nothing about you, but their site may be able to tell that you came from here.`,
    confirmLabel: 'Open website',
  });
  if (!isConfirmed) return;
  await Linking.openURL(linkUrl).catch(() => showToast('We couldn’t open that website.', { tone: 'error' }));
}

export function AdCell({ ad }: { ad: AdCard }): ReactElement {
  const navigation = useNavigation();
  const { requireUpgrade } = useUpgradeGate();

  function handlePress(): void {
    if (ad.linkUrl !== null) {
      void openAdLink(ad.linkUrl);
    } else if (ad.destination === 'community') {
      navigation.navigate('Tabs', { screen: 'Community' });
    } else {
      requireUpgrade('noAds');
    }
  }

  return (
    <GridCell title={ad.title} subtitle={ad.subtitle} pillLabel="Ad" onPress={handlePress}>
      <Image
        source={getAdImageSource(ad)}
        recyclingKey={ad.id}
        cachePolicy="memory-disk"
        transition={durationsMs.short}
        aria-hidden
        style={StyleSheet.absoluteFill}
      />
    </GridCell>
  );
}
