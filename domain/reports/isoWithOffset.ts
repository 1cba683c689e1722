import { QUARTER_HOUR, toIsoFast, zoneOffset } from '../time';

/** Writes instants as ISO 8601 on the zone's clocks. The offset is looked up once for each quarter of an hour. */
export function isoWithOffset(timeZone: string): (time: number) => string {
  let quarter: number | undefined;
  let offset = 0;
  let suffix = '';
  return (time) => {
    if (quarter !== Math.floor(time / QUARTER_HOUR)) {
      quarter = Math.floor(time / QUARTER_HOUR);
      offset = zoneOffset(time, timeZone);
      suffix = (offset < 0 ? '-' : '+') + toIsoFast(Math.abs(offset)).slice(11, 16);
    }
    return toIsoFast(time + offset).slice(0, -1) + suffix;
  };
}
