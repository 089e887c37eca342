import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isOn` and the screen is in view, Android's back button does this and does not leave. */
export function useBackButton(isOn: boolean, onBack: () => void): void {
  const isListening = useIsFocused() && isOn && Platform.OS !== 'web';
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isListening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
