import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the back button's action while the screen is focused, for a screen with steps of its own. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === 'android' && isFocused && onPress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isFocused, onPress]);
}
