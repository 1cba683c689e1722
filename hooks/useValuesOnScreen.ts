import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { addValueView } from '@/store/live/onScreen';

/**
 * Names the devices whose values a view shows. While it is in sight they are the first to catch up, and in low-data
 * mode the only ones. `useEntity` does this by itself.
 */
export function useValuesOnScreen(devices: Iterable<{ id: string }> | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (devices) return addValueView(() => (navigation?.isFocused() === false ? [] : devices));
  }, [devices, navigation]);
}
