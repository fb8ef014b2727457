import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Subscribes once, because Back goes to the newest subscription, which must be the top overlay's. */
export function useBackPress(onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
