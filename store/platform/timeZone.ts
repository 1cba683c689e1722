import { getCalendars } from 'expo-localization';

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
