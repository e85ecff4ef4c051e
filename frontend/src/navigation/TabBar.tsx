import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon, type IconName } from '../components/Icon';
import { MotionView } from '../components/MotionView';
import { borderWidths, colors, iconSizes, radii, shadows, sizes, spacing, stateStyles, withOpacity } from '../theme';
import type { TabParamList } from './routes';

/** How far the fade reaches above the bar. More would dim a control that is pinned there. */
const FADE_OVERHANG = 14;
/** How far the bar reaches into the bottom safe area. */
const SAFE_AREA_OVERLAP = 6;
/** Five labels share the width of the smallest phone. */
const MAX_LABEL_FONT_SCALE = 1.15;

const TAB_ICONS: Record<string, IconName> = {
  Discover: 'compass-outline',
  Swipe: 'flame-outline',
  Likes: 'heart-outline',
  Inbox: 'mail-outline',
  Community: 'people-outline',
} satisfies Record<keyof TabParamList, IconName>;

interface TabButtonProps {
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ label, badgeCount, isSelected, onPress }: TabButtonProps): ReactElement {
  const color = isSelected ? 'primaryPressed' : 'heading';
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && stateStyles.pressed]}
    >
      <View>
        <Icon name={TAB_ICONS[label] ?? 'ellipse-outline'} size={iconSizes.xl} color={color} />
        {badgeCount > 0 && (
          <MotionView key={badgeCount} animation="scaleIn" style={styles.badge}>
            <Badge count={badgeCount} />
          </MotionView>
        )}
      </View>
      <AppText
        variant={isSelected ? 'tabSelected' : 'tab'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
      <View style={styles.underlineSlot}>
        {isSelected && <MotionView animation="scaleInX" style={styles.underline} />}
      </View>
    </Pressable>
  );
}

/** Floats above the screens, which pad their content by `sizes.tabBarClearance`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const bottom = Math.max(insets.bottom - SAFE_AREA_OVERLAP, spacing.md);
  return (
    <>
      <LinearGradient
        colors={[withOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.55]}
        style={[styles.fade, { height: bottom + sizes.tabBar + FADE_OVERHANG }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={route.name}
            badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
            isSelected={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xxl,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.tabBar,
    ...shadows.tabBar,
  },
  tab: { flexGrow: 1, minWidth: 54, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: spacing.xs },
  badge: { position: 'absolute', top: -spacing.xs, left: iconSizes.xl - spacing.sm },
  underlineSlot: { width: 36, height: 2.5, transform: [{ rotate: '-3deg' }] },
  underline: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primaryPressed, transformOrigin: 'left' },
});
