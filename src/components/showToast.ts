import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error' | 'info';

/** Shows `message` in the mounted `ToastHost` and announces it to screen readers. */
export function showToast(tone: ToastTone, message: string): void {
  Toast.show({type: tone, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}
