import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Room } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { colors, sizes, spacing, withOpacity } from '../../theme';
import { RoomArt } from './RoomArt';

/** The room's banner. It shrinks to one row on a short screen, and while the keyboard is open. */
export function RoomHeader({ room }: { room: Room | null }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompact = isKeyboardVisible || isShort;

  return (
    <View style={[styles.header, isCompact && styles.compactHeader, { paddingTop: insets.top + spacing.sm }]}>
      <LightStatusBar />
      {room && <RoomArt banner={room.banner} />}
      <LinearGradient
        colors={[withOpacity(colors.heading, 0.5), withOpacity(colors.heading, isCompact ? 0.5 : 0)]}
        style={StyleSheet.absoluteFill}
      />
      <IconButton icon="chevron-back" label="Back" variant="onDark" onPress={() => navigation.goBack()} />
      <View style={styles.text}>
        <AppText variant={isCompact ? 'quote' : 'title'} role="heading" color="white" numberOfLines={1}>
          {room?.name ?? 'Chatroom'}
        </AppText>
        {room && (
          <AppText variant="small" color="white" numberOfLines={isCompact ? 1 : 2}>
            {room.topic}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxl, padding: sizes.gutter, backgroundColor: colors.heading },
  compactHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  text: { flexShrink: 1 },
});
