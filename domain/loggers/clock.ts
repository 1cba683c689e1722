import { memoize } from 'es-toolkit';

import { quoted } from '../imports/cells';
import { memoizeByName } from '../messages/names';
import { FUTURE_ALLOWANCE } from '../monitor/readings';
import { END_OF_1970 } from '../readings/decode';
import { DAY, SECOND } from '../time';
import { statedZone, timeReader, timeText, type TimeColumns } from './timeColumns';
import { readDate, type DateOrder } from './times';
import { instantsOf, readZone } from './zones';

/** `site` is the name of the device's zone, and `logger` the zone or offset of its times that state none. */
export interface StationZones {
  site: string;
  logger: string;
}

/** How the times of one series have run so far, which places a time in the hour that autumn repeats. */
export interface Run {
  last?: number;
  isNewestFirst?: boolean;
}

export interface RowTime {
  ts: number;
  /** For an amount. It belongs to the period that ends at its time, so under a date alone that is the day's last second. */
  periodEnd: number;
}

function nextInRun([first, second = first]: number[], run: Run): number {
  const { last = -Infinity, isNewestFirst } = run;
  const ts = (isNewestFirst ? last > second : last >= first) ? second : first;
  if (ts !== last) run.isNewestFirst = ts < last;
  run.last = ts;
  return ts;
}

/** Builds the reader of a row's instant, which gives the reason where there is none. */
export function rowClock(
  columns: TimeColumns,
  order: DateOrder,
  now: number,
): (cells: string[], zones: StationZones, run: Run) => RowTime | string {
  const { millisecond } = columns.columns;
  const timeOf = timeReader(columns);
  const midnightOf = memoizeByName((date) => readDate(date, order));
  const zonesAt = memoize((site: string) => memoizeByName((text) => readZone(text, site, now)));
  return (cells, { site, logger }, run) => {
    const time = timeOf(cells);
    const midnight = time && midnightOf(time.date);
    const written = (): string => quoted(timeText(columns, cells).trim());
    if (!time || midnight === undefined)
      return written() === '""' ? 'It has no time' : `${written()} is not a date and time`;

    const stated = statedZone(columns, time, cells);
    const zone = zonesAt(site)(stated ?? logger) ?? zonesAt(site)(logger) ?? site;
    const wallClock =
      midnight +
      (time.clock ?? 0) +
      (millisecond === undefined ? 0 : Math.round(Number(cells[millisecond]) % SECOND) || 0);
    const instants = instantsOf(wallClock, zone);
    if (instants.length === 0)
      return `The clocks of ${zone} skipped ${written()}. If the logger keeps standard time, choose a fixed offset`;
    const ts = nextInRun(instants, run);
    if (ts > now + FUTURE_ALLOWANCE) return `${written()} is in the future. Check the time zone and the logger's clock`;
    if (ts < END_OF_1970) return `${written()} is in 1970 or earlier: the logger's clock was not set`;
    const dayEnd = time.clock === undefined ? instantsOf(midnight + DAY - SECOND, zone).at(-1) : undefined;
    return { ts, periodEnd: dayEnd ?? ts };
  };
}
