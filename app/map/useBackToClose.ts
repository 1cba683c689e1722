import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back closes what is open on the map before it leaves the app. */
export function useBackToClose(close: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !close) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => (close(), true));
      return () => listener.remove();
    }, [close]),
  );
}
