import type { ImageProps } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconName } from '../components/Icon';

export type ToastTone = 'success' | 'error' | 'info';

export interface ToastGraphic {
  /** Replaces the icon of the tone. */
  icon?: IconName;
  /** Replaces the icon with a picture. */
  art?: ImageProps['source'];
}

interface ToastOptions extends ToastGraphic {
  tone?: ToastTone;
  detail?: string;
  onPress?: () => void;
}

/** Shows `message` in ToastHost and announces it to screen readers. */
export function showToast(message: string, { tone = 'success', detail, icon, art, onPress }: ToastOptions = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    text2: detail,
    props: { icon, art },
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(detail === undefined ? message : `${message} ${detail}`);
}

export function hideToast(): void {
  Toast.hide();
}
