import { KINDS, type Field, type Kind } from './fields';
import { MARK_HEADERS } from './marks';
import { TANK_HEADERS } from './tanks';
import { meaningsOf, wordsOf, type Meaning } from './vocabulary';

/** What a file of each kind calls the thing in a row, the closest word first. */
const SUBJECTS: Record<Kind, Meaning[]> = {
  sites: ['site', 'station'],
  devices: ['device', 'station'],
  areas: ['area'],
  lines: [],
};

export type FieldScores = Partial<Record<Field, number>>;

/** From this fit up a header names its field outright. Below it the values must bear it out. */
export const PLAIN_FIT = 5;
const EXPORTED_FIT = 9;

/** How well a header fits each field: 0 for not at all. */
export function fitsOf(header: string, kind: Kind): FieldScores {
  const meanings = meaningsOf(header);
  const has = (...wanted: Meaning[]): boolean => wanted.some((meaning) => meanings.has(meaning));
  const only = (...allowed: Meaning[]): boolean => [...meanings].every((meaning) => allowed.includes(meaning));
  const is = (meaning: Meaning, ...beside: Meaning[]): boolean => has(meaning) && only(meaning, ...beside);
  const first = (...choices: [boolean, number][]): number => choices.find(([holds]) => holds)?.[1] ?? 0;

  const subjects = SUBJECTS[kind];
  const about = (meaning: Meaning, ...beside: Meaning[]): number =>
    first([is(meaning, 'name', ...subjects, ...beside), 6]);
  const ofSomethingElse =
    has('other', 'project', 'purpose', 'groups', 'type', 'template', 'timezone', 'use') ||
    (has('location_label') && !wordsOf(header).includes('location'));
  const naming = (meaning: Meaning): number =>
    first(
      [has(subjects[0]) && is(meaning, ...subjects), 7],
      [has(...subjects) && is(meaning, ...subjects), meaning === 'id' ? 6 : 5],
      [is(meaning), meaning === 'id' ? 5 : 6],
      [has(meaning) && !ofSomethingElse, 2],
    );
  const axis = (own: Meaning, opposite: Meaning, letter: Meaning): number =>
    first([has(opposite), 0], [is(own, ...subjects), 6], [has(own), has('other') ? 3 : 5], [has(letter), 2]);

  const fits: FieldScores = {
    name: Math.max(naming('name'), first([has(...subjects) && only(...subjects), 3])),
    external_id: first([has('serial') && !has('other'), 8], [has('registry'), 3], [true, naming('id')]),
    lat: axis('lat', 'lon', 'y'),
    lon: axis('lon', 'lat', 'x'),
    geometry: first([has('geometry'), 2]),
    radius_m: first([has('radius') && wordsOf(header).some((word) => /^(m|meters|metres)$/.test(word)), 6]),
    site: first([is('site', 'name'), 6], [is('site', 'id'), 3], [wordsOf(header).join() === 'location', 1]),
    site_lat: first([has('site') && is('lat', 'site'), 6]),
    site_lon: first([has('site') && is('lon', 'site'), 6]),
    project: about('project'),
    location_label: about('location_label'),
    use: about('use'),
    timezone: about('timezone'),
    notes: about('notes'),
    type: about('type'),
    kind: about('type'),
    template: about('template'),
    groups: about('groups'),
    tags: about('tags'),
    expected_interval_s: first([has('interval'), 6]),
    tank_empty: first([TANK_HEADERS.tank_empty.test(wordsOf(header.toLowerCase()).join(' ')), 6]),
    tank_full: first([TANK_HEADERS.tank_full.test(wordsOf(header.toLowerCase()).join(' ')), 6]),
    tank_capacity: first([TANK_HEADERS.tank_capacity.test(wordsOf(header.toLowerCase()).join(' ')), 6]),
    low_mark: first([MARK_HEADERS.low_mark.test(wordsOf(header).join(' ')), 6]),
    high_mark: first([MARK_HEADERS.high_mark.test(wordsOf(header).join(' ')), 6]),
    purpose: Math.max(about('purpose', 'type'), about('use')),
  };
  // An export's headers are the fields' own names.
  return Object.fromEntries(
    KINDS[kind].fields.map((field) => [field, header === field ? EXPORTED_FIT : (fits[field] ?? 0)]),
  );
}
