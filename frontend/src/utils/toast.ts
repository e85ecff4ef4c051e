import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconName } from '../components/Icon';

export type ToastTone = 'success' | 'error' | 'info';

interface ToastOptions {
  tone?: ToastTone;
  detail?: string;
  /** Replaces the icon of the tone. */
  icon?: IconName;
  onPress?: () => void;
}

/** Shows `message` in ToastHost and announces it to screen readers. */
export function showToast(message: string, { tone = 'success', detail, icon, onPress }: ToastOptions = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    text2: detail,
    props: { icon },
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
