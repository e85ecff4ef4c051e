import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from '../hooks/useFontScale';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { emptyStateArt, type EmptyStateArtName } from './emptyStateArt';
import { MotionView } from './MotionView';

const ART_WIDTH = 320;
const ART_HEIGHT = 296;
const ACTION_WIDTH = 264;
/** Window height that the header, text, actions and tab bar need; the art shrinks to fit the remainder. */
const RESERVED_HEIGHT = 460;
const MIN_ART_HEIGHT = 120;

export type EmptyStateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isBusy' | 'isDisabled'>;

export interface EmptyStateProps {
  art: EmptyStateArtName;
  title: string;
  body?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ art, title, body, action, secondaryAction, style }: EmptyStateProps): ReactElement {
  const { height: windowHeight } = useSafeAreaFrame();
  const fontScale = useFontScale();
  const artHeight = Math.max(MIN_ART_HEIGHT, Math.min(ART_HEIGHT, windowHeight - RESERVED_HEIGHT * fontScale));
  return (
    <MotionView animation="fadeIn" style={[styles.container, style]}>
      <Image source={emptyStateArt[art]} contentFit="contain" aria-hidden style={[styles.art, { height: artHeight }]} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      {body !== undefined && (
        <AppText color="textMuted" align="center" style={[styles.body, { maxWidth: ART_WIDTH * fontScale }]}>
          {body}
        </AppText>
      )}
      {(action ?? secondaryAction) && (
        <View style={[styles.actions, { maxWidth: ACTION_WIDTH * fontScale }]}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" size="compact" {...secondaryAction} />}
        </View>
      )}
    </MotionView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: sizes.gutter },
  art: { width: '100%', maxWidth: ART_WIDTH },
  body: { marginTop: spacing.sm },
  actions: { width: '100%', gap: spacing.sm, marginTop: spacing.xxl },
});
