import { isAvailableAsync } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/useStore';
import { settingsChanged } from '@/store/settings';

/** Offered only where the screen can be kept on: in the phone app, or in a browser over HTTPS. */
export function NightWatchButton(): ReactNode {
  const dispatch = useAppDispatch();
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    void isAvailableAsync().then(setAvailable);
  }, []);
  if (!available) return null;
  return (
    <Button
      fill
      kind="secondary"
      icon="weather-night"
      label="Night watch"
      onPress={() => dispatch(settingsChanged({ nightWatch: true }))}
    />
  );
}
