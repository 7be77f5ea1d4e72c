import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` on the focused screen, Android's back calls `onBack` instead of navigating. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
