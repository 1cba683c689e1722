import { memoize } from 'es-toolkit';

import { MAX_CHANNEL_KEY_LENGTH } from '../devices/schemas';

const NAMES_REMEMBERED = 10_000;

/** Remembers what was worked out for each name, since a fleet sends the same few over and over. */
export function memoizeByName<Result>(compute: (name: string) => Result): (name: string) => Result {
  const remembered = memoize(compute);
  return (name) => {
    if (remembered.cache.size >= NAMES_REMEMBERED) remembered.cache.clear();
    return name.length > MAX_CHANNEL_KEY_LENGTH ? compute(name) : remembered(name);
  };
}

/** A field's name without case or separators: `water_SOIL1` is `watersoil1`. */
export function foldName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Matches a folded name that is one of these patterns, which are separated by white space. */
export function anyName(patterns: string): RegExp {
  return new RegExp(`^(?:${patterns.trim().split(/\s+/).join('|')})$`);
}

const TIME_NAME = anyName(`
  ts time timestamp date datetime dateutc epoch unixtime systimestamp datatime devicetime frame(iso|unix)time
  (measured|observed|recorded|received)at`);

export const SECRET_NAME = anyName(`
  key pass pwd psk auth authorization .*(password|passwd|passphrase|passkey|secret|token)
  .*(api|app|apps|nwk|nwks|device|access|private|session|encrypted|write|station|auth|wifi)key`);

/** Fields that say which device or frame this is. */
const IDENTIFIER_NAME = anyName(`
  (device|dev|sensor|node|station|message|msg|frame|packet|product|gateway)?id uuid (dev)?eui mac imei imsi iccid
  sn serial(no|number)? (sensor|device)?model manufacturer productcode partnumber datecode
  .*version (sw|hw|fw|ws\\d+)?ver fw firmware protocol (frequency|freq|sub)band
  f?port fcnt(up)? (frame|msg|message|packet|uplink|seq|sequence)(cnt|count|counter|no|num|number) seq sequence
  (frame|msg|message|packet|node|device|sensor|software|station)type payload(hex|length)? bytes
  (temp|pressure|speed)unit`);

/** What a field is by its name alone, if it is no measurement. */
export const roleOfName = memoizeByName((name): 'time' | 'identifier' | undefined => {
  const folded = foldName(name);
  if (TIME_NAME.test(folded)) return 'time';
  return IDENTIFIER_NAME.test(folded) || SECRET_NAME.test(folded) ? 'identifier' : undefined;
});

const CONSOLE_SETTINGS = ['runtime', 'heap', 'freq', 'interval', 'realtime', 'rtfreq', 'action'];

/** Names that are identifiers only beside a field that marks their maker. */
export const IDENTIFIERS_BY_MARK = Object.entries({
  // Radio Bridge
  Protocol: ['Counter'],
  // SenseCAP
  messages: ['err', 'valid'],
  // rtl_433
  model: ['channel', 'subtype', 'freq', 'freq1', 'freq2'],
  // Dragino
  Node_type: ['Mod', 'MOD'],
  // WeeWX
  usUnits: ['usUnits', 'interval', 'interval_minute', 'sunrise', 'sunset', 'stormStart'],
  dateutc: [...CONSOLE_SETTINGS, 'lightning_time'],
});
