import { DAY, HOUR, instantOfWallClock, isTimeZone, MINUTE, zoneOffset } from '../time';

/** Hours ahead of UTC. Where an abbreviation has several meanings, the usual one is first. */
const ABBREVIATIONS = new Map(
  Object.entries({
    'Z UTC UT GMT WET': [0],
    'WEST CET MEZ WAT': [1],
    'CEST MESZ EET SAST': [2],
    'EEST EAT MSK': [3],
    BST: [1, 6],
    IST: [5.5, 1, 2],
    'AWST SGT HKT': [8],
    'JST KST': [9],
    ACST: [9.5],
    AEST: [10],
    ACDT: [10.5],
    AEDT: [11],
    NZST: [12],
    NZDT: [13],
    NDT: [-2.5],
    'ADT BRT': [-3],
    NST: [-3.5],
    AST: [-4, 3],
    EDT: [-4],
    'EST CDT': [-5],
    CST: [-6, 8],
    MDT: [-6],
    'MST PDT': [-7],
    'PST AKDT': [-8],
    AKST: [-9],
    HST: [-10],
  }).flatMap(([names, hours]) => names.split(' ').map((name) => [name, hours.map((hour) => hour * HOUR)] as const)),
);

/** A header that names a zone's winter and summer, as `Date-Time (MST/MDT)`, has times that follow its clocks. */
const CHANGING_CLOCKS = Object.entries({
  'GMT BST': 'Europe/London',
  'GMT IST': 'Europe/Dublin',
  'WET WEST': 'Europe/Lisbon',
  'CET CEST': 'Europe/Berlin',
  'MEZ MESZ': 'Europe/Berlin',
  'EET EEST': 'Europe/Helsinki',
  'ACST ACDT': 'Australia/Adelaide',
  'AEST AEDT': 'Australia/Sydney',
  'NZST NZDT': 'Pacific/Auckland',
  'NST NDT': 'America/St_Johns',
  'AST ADT': 'America/Halifax',
  'EST EDT': 'America/New_York',
  'CST CDT': 'America/Chicago',
  'MST MDT': 'America/Denver',
  'PST PDT': 'America/Los_Angeles',
  'AKST AKDT': 'America/Anchorage',
});
const SPELLED_OUT =
  /(?<![A-Za-z] )\b(?=Atlantic|Eastern|Central|Mountain|Pacific)(\w)\w+ (S|D)(?:tandard|aylight) Time/g;
const LOCAL_STANDARD_TIME = 'LST';

/** The sign may be absent, since a plus in an address arrives as a space. */
const OFFSET = /^(?:UTC|GMT)? ?([+\-\u2212]?) ?(0?\d|1[0-4])(?::?([0-5]\d)|(\.\d+))?$/i;
const OFFSET_IN_TEXT = /(?:UTC|GMT) ?[+\-\u2212] ?\d{1,2}(?::?\d\d)?|[+\-\u2212]\d\d:?\d\d\b/i;

/** Of `+10:00`, `GMT-7` or `9.5`, in milliseconds. */
export function fixedOffset(zone: string): number | undefined {
  const [, sign, hours, minutes = 0, fraction = 0] = OFFSET.exec(zone) ?? [];
  // Three digits would be minutes as often as hours and minutes.
  if (hours === undefined || /^\D*\d{3}$/.test(zone)) return undefined;
  const size = (Number(hours) + Number(fraction)) * HOUR + Number(minutes) * MINUTE;
  return sign === '' || sign === '+' ? size : -size;
}

export function offsetText(offset: number): string {
  return (offset < 0 ? '-' : '+') + new Date(Math.abs(offset)).toISOString().slice(11, 16);
}

/** The offset of a zone's winter, in the year around `time`. */
export function standardOffset(zone: string, time: number): number {
  return Math.min(...[0, 120, 240].map((days) => zoneOffset(time - days * DAY, zone)));
}

/** The zone that a header or a note states: `Date Time, GMT-07:00`, `Date-Time (ADT)`, `time_utc`. */
export function zoneIn(text: string): string | undefined {
  const words = text
    .replace(/utc/gi, ' UTC ')
    .replace(SPELLED_OUT, '$1$2T')
    .split(/[^A-Za-z]+/);
  return (
    OFFSET_IN_TEXT.exec(text)?.[0] ??
    text.match(/[A-Z][a-z]+\/[A-Z][\w/]+/g)?.find(isTimeZone) ??
    CHANGING_CLOCKS.find(([pair]) => pair.split(' ').every((name) => words.includes(name)))?.[1] ??
    words.find((word) => ABBREVIATIONS.has(word) || (word === LOCAL_STANDARD_TIME && !words.includes('LDT')))
  );
}

/** An offset in milliseconds, or the name of a zone whose clocks may change. */
export type Zone = number | string;

/** `local` is the name of the device's own zone, which tells China's CST from America's. */
export function readZone(text: string, local: string, now: number): Zone | undefined {
  if (text === LOCAL_STANDARD_TIME) return standardOffset(local, now);
  const meanings = ABBREVIATIONS.get(text.toUpperCase());
  if (meanings) return meanings.find((offset) => offset === standardOffset(local, now)) ?? meanings[0];
  return fixedOffset(text) ?? (isTimeZone(text) ? text : undefined);
}

/** When the zone's clocks showed this time: never in the hour that spring skips, and twice in the one that repeats. */
export function instantsOf(wallClock: number, zone: Zone): number[] {
  if (typeof zone === 'number') return [wallClock - zone];
  const first = instantOfWallClock(wallClock, zone);
  const second = wallClock - zoneOffset(wallClock + DAY, zone);
  if (first === second) return [first];
  return [first, second].filter((instant) => instant + zoneOffset(instant, zone) === wallClock);
}
