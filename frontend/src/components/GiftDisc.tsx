import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import { findGift } from '../utils/giftCatalog';
import { Icon } from './Icon';

export function GiftDisc({ code, size }: { code: string; size: number }): ReactElement {
  const gift = findGift(code);
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      {gift ? (
        <Image source={gift.art} recyclingKey={code} contentFit="contain" aria-hidden style={styles.art} />
      ) : (
        <Icon name="gift-outline" size={size / 2} color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full, backgroundColor: colors.fill },
  art: { width: '70%', height: '70%' },
});
