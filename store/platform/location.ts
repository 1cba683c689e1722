import * as Location from 'expo-location';

import type { Position } from '@/domain/devices/view';
import { SECOND } from '@/domain/time';

export interface Fix extends Position {
  accuracyM: number | null;
}

/** Follows the user's position if location has already been allowed, and never asks. Gives what stops it. */
export async function watchIfAllowed(onFix: (fix: Fix | null) => void): Promise<(() => void) | undefined> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return undefined;
  const watch = await Location.watchPositionAsync(
    // Android would otherwise ask the user to switch on its network location.
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 2 * SECOND,
      distanceInterval: 5,
      mayShowUserSettingsDialog: false,
    },
    ({ coords }) => onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
    () => onFix(null),
  );
  return () => watch.remove();
}
