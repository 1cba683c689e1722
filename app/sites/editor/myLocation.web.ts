import { SECOND } from '@/domain/time';
import type { Fix } from '@/store/platform/location';

/** expo-location takes a cached position of any age on the web, which could be that of the last site visited. */
export async function findMyLocation(): Promise<Fix> {
  if (!window.isSecureContext) throw new Error('Browsers give your location only to an HTTPS address.');
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
      ({ code, PERMISSION_DENIED }) =>
        reject(
          new Error(
            code === PERMISSION_DENIED
              ? "This page may not use your location. You can allow it in the browser's settings."
              : 'Your location could not be found.',
          ),
        ),
      { enableHighAccuracy: true, timeout: 30 * SECOND },
    ),
  );
}
