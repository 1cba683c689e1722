import * as z from 'zod';

import { instantOfWallClock, zoneOffset } from '../time';

/** 29 February is refused, since most years lack it. */
export const seasonStartField = z
  .string()
  .refine(
    (text) => z.iso.date().safeParse(`2001-${text}`).success,
    'Use a month and day that every year has, like 07-01',
  );

export interface SeasonalSite {
  lat: number;
  timezone: string;
  season_start?: string | null;
}

/** As MM-DD. Unless the site says otherwise, its season begins in its own midwinter. */
export function seasonStartOf(site: Omit<SeasonalSite, 'timezone'>): string {
  return site.season_start ?? (site.lat < 0 ? '07-01' : '01-01');
}

/** The first instant of the season that lies `seasonsLater` after the one holding `time`. */
export function startOfSeason(site: SeasonalSite, time: number, seasonsLater = 0): number {
  const [month, day] = seasonStartOf(site).split('-').map(Number);
  const startIn = (year: number): number => instantOfWallClock(Date.UTC(year, month - 1, day), site.timezone);
  const year = new Date(time + zoneOffset(time, site.timezone)).getUTCFullYear();
  return startIn((startIn(year) <= time ? year : year - 1) + seasonsLater);
}
