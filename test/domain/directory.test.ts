import { range } from 'es-toolkit';
import fc from 'fast-check';

import { ESTATE_KINDS } from '@/domain/live/protocol';
import { searchOf, searchTest, sortByName } from '@/domain/search';
import { directoriesOf } from '@/store/estate/directory';
import { Replica } from '@/store/estate/replica';

const WORDS = ['Viña', 'Weir', 'Block'];
const estateOf = (parts) => ({ ...Object.fromEntries(ESTATE_KINDS.map((kind) => [kind, []])), ...parts });
const idOf = (kind) => fc.nat(kind === 'devices' ? 11 : 2).map((number) => `${kind} ${number}`);
const entityOf = (kind, fields) =>
  fc
    .tuple(idOf(kind), fc.constantFrom(...WORDS), fc.record(fields))
    .map(([id, word, rest]) => ({ id, name: `${word} ${id}`, type: 'pump', tags: [], ...rest }));
const ENTITIES = {
  projects: entityOf('projects', {}),
  sites: entityOf('sites', { project_id: idOf('projects') }),
  devices: entityOf('devices', { site_id: idOf('sites') }),
};
const some = (kind) => fc.uniqueArray(ENTITIES[kind], { selector: ({ id }) => id, maxLength: 3 });
const estates = fc.record({ projects: some('projects'), sites: some('sites'), devices: some('devices') }).map(estateOf);
const edits = fc
  .constantFrom(...Object.keys(ENTITIES))
  .chain((kind) =>
    ENTITIES[kind].chain((entity) =>
      fc
        .constantFrom({ create: entity }, { patch: { name: entity.name } }, { remove: true })
        .map((edit) => ({ kind, id: entity.id, ...edit })),
    ),
  );

test('a directory that follows any changes, with its preparing cut short anywhere, equals one made afresh', () => {
  const steps = fc.oneof(
    { weight: 4, arbitrary: fc.record({ edit: edits }) },
    fc.record({ estate: fc.option(estates, { nil: undefined }) }),
    fc.constant({ prepare: true }),
    fc.constant({ read: true }),
  );
  fc.assert(
    fc.property(fc.array(steps, { minLength: 30 }), (history) => {
      const replica = new Replica();
      const kept = directoriesOf(replica);
      let preparing = kept.devices.prepare();
      for (const step of [...history, { read: true }]) {
        const { kind, id, create } = step.edit ?? {};
        if (kind)
          replica.apply({
            upserts: create ? { [kind]: [create] } : {},
            removed: step.edit.remove ? { [kind]: [id] } : {},
          });
        if ('estate' in step) replica.replace(step.estate);
        if (step.prepare && preparing.next().done) preparing = kept.devices.prepare();
        if (!step.read) continue;
        const found = (directories) =>
          Object.values(directories).map(({ listing }) => ['', 'vina', 'weir block'].map(listing.find));
        expect(found(kept)).toEqual(found(directoriesOf(replica)));
      }
    }),
    { seed: 8, numRuns: 150 },
  );
});

test('an estate loaded over another, under waiting edits, equals one loaded into an empty replica', () => {
  const contents = (replica) => ({
    shown: Object.values(replica.maps).map((entities) => sortByName(entities.values())),
    confirmed: Object.values(replica.confirmedEstate()).map(sortByName),
  });
  fc.assert(
    fc.property(estates, estates, fc.array(edits), (earlier, later, waiting) => {
      const [reloaded, fresh] = [new Replica(), new Replica()];
      fresh.showEdits(waiting);
      fresh.replace(later);
      reloaded.replace(earlier);
      reloaded.showEdits(waiting);
      Array.from(reloaded.reuseUnchanged(later));
      reloaded.replace(later);
      expect(contents(reloaded)).toEqual(contents(fresh));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('devices are listed by name, found by their site, and not listed again for a reading', () => {
  const replica = new Replica();
  const directory = directoriesOf(replica).devices;
  const devices = range(1000).map((index) => ({
    id: `d${index}`,
    name: `Probe ${index}`,
    site_id: index === 7 ? 'vine' : 'other',
    type: 'sensor',
    tags: [],
  }));
  replica.replace(estateOf({ sites: [{ id: 'vine', name: 'Viña Raúl' }], devices: devices.toReversed() }));
  const { listing } = directory;
  expect(listing.all).toEqual(devices);
  expect(listing.find('raul probe')).toEqual([devices[7]]);
  for (const part of [devices.slice(5, 15), devices.slice(5, 900)])
    expect(listing.sort(part.toReversed())).toEqual(part);
  replica.apply({ upserts: { states: [{ id: 'd7', version: 1 }] }, removed: {} });
  expect(directory.listing).toBe(listing);
});

test('a search of a whole list finds what testing each text does', () => {
  const text = fc.string({ unit: fc.constantFrom(...'abÁİ7 \n'), maxLength: 6 });
  fc.assert(
    fc.property(fc.array(text), text, (texts, search) => {
      expect(searchOf(texts, String)(search)).toEqual(texts.filter(searchTest(search)));
    }),
    { seed: 8, numRuns: 1000 },
  );
});

test("a picker's texts are folded once, and only when it is searched", () => {
  const textOf = jest.fn((word) => word);
  const find = searchOf(WORDS, textOf);
  expect([find(''), textOf.mock.calls.length]).toEqual([WORDS, 0]);
  expect([find('VINA'), find('i'), textOf.mock.calls.length]).toEqual([['Viña'], ['Viña', 'Weir'], 3]);
});
