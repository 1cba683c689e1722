import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** `randomUUID` is absent from browsers on plain HTTP, as on a farm's own network. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
