import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Consumes the back button while mounted. The latest mounted caller wins. */
export function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
