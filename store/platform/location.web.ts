import type { Fix } from './location';

export async function watchIfAllowed(onFix: (fix: Fix | null) => void): Promise<(() => void) | undefined> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'granted') return undefined;
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
    () => onFix(null),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
