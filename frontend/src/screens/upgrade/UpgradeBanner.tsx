import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useMe } from '../../store/sessionStore';
import { borderWidths, colors, iconSizes, radii, spacing } from '../../theme';
import { formatSubscriptionDate } from '../../utils/plans';

export function UpgradeBanner(): ReactElement {
  const navigation = useNavigation();
  const { isUpgraded, subscription } = useMe();
  const detail = isUpgraded && subscription ? formatSubscriptionDate(subscription) : 'See who likes you, and more.';
  return (
    <Pressable
      role="button"
      aria-label={`Porchlight Gold, ${detail}`}
      onPress={() => navigation.navigate('Upgrade')}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <Icon name="sparkles-outline" size={iconSizes.xl} color="accentOnDark" />
      <View style={styles.text}>
        <AppText variant="name" color="accentOnDark">
          Porchlight Gold
        </AppText>
        <AppText variant="small" color="border">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={iconSizes.sm} color="accentOnDark" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.upgradeAccent,
    backgroundColor: colors.heading,
  },
  pressed: { backgroundColor: colors.text },
  text: { flex: 1 },
});
