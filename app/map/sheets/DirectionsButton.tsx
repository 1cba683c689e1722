import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Position } from '@/domain/devices/view';
import { formatPosition } from '@/domain/sites/coordinates';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/store/toasts/slice';

/** Hands the place to the phone's own maps app. Where there is none, as on the web, it copies the coordinates. */
export function DirectionsButton({ position }: { position: Position }): ReactNode {
  const dispatch = useAppDispatch();
  const coordinates = formatPosition(position);
  async function copy(): Promise<void> {
    const copied = await setStringAsync(coordinates);
    dispatch(
      toastShown(copied ? `Copied ${coordinates}. Paste it into your maps app.` : `It is at ${coordinates}.`, 'info'),
    );
  }
  const [open] = useAction(() => {
    const point = coordinates.replace(' ', '');
    const url = Platform.select({ ios: `https://maps.apple.com/?daddr=${point}`, android: `geo:${point}?q=${point}` });
    return url ? openURL(url).catch(copy) : copy();
  });
  return <Button fill kind="secondary" icon="navigation-variant" label="Directions" onPress={open} />;
}
