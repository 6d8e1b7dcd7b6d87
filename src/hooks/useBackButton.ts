import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's back button for as long as there is an `onBack`. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (onBack && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onBack]);
}
