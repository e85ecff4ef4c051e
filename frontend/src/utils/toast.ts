import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error' | 'info';

interface ToastOptions {
  tone?: ToastTone;
  detail?: string;
  onPress?: () => void;
}

/** Shows `message` in ToastHost and announces it to screen readers. */
export function showToast(message: string, { tone = 'success', detail, onPress }: ToastOptions = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    text2: detail,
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
