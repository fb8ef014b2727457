import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Handles Back while the screen has the focus. `onBackPress` must be stable; null passes Back on. */
export function useScreenBackPress(onBackPress: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (onBackPress === null) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBackPress();
        return true;
      });
      return () => subscription.remove();
    }, [onBackPress]),
  );
}
