import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

import { SECOND } from '@/domain/time';
import type { Fix } from '@/store/platform/location';

/** The only place that asks for the location permission. It throws a message that says what to do instead. */
export async function findMyLocation(): Promise<Fix> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error("Lapwing may not use your location. You can allow it in the phone's settings.");
  try {
    const { coords } = await withTimeout(
      () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      30 * SECOND,
    );
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  } catch (cause) {
    throw new Error('Your location could not be found. Check that location is on, and try under open sky.', { cause });
  }
}
