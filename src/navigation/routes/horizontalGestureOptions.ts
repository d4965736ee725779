import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

/**
 * For a screen with its own horizontal drag. From iOS 26 a swipe anywhere goes
 * back by default; this limits it to the screen's edge.
 */
export const HORIZONTAL_GESTURE_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};
