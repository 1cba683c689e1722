import { keyBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { importFile, listAll } from '../support/importing';
import { inOrg, newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addSite } from '../support/things';

const SITES = ['Home', 'Hill', 'River'];

const layouts = fc.record({
  numberHeader: fc.constantFrom('', 'No.', 'ID'),
  serials: fc.boolean(),
  sites: fc.boolean(),
  positions: fc.boolean(),
  /** Every site has its "Probe 0". */
  namesRepeat: fc.boolean(),
});
const rowEdits = fc.record({
  edit: fc.constantFrom('none', 'none', 'rename', 'move', 'new site', 'new serial', 'swap serials', 'delete', 'insert'),
  order: fc.nat(9),
});
const fileEdits = fc.record({
  sorted: fc.boolean(),
  zerosLost: fc.boolean(),
  siteRenamed: fc.boolean(),
  filename: fc.constantFrom('fleet.csv', 'fleet (1).csv', 'May.csv'),
});

function sheetOf(devices, layout, zerosLost = false) {
  const columns = [
    layout.numberHeader && [layout.numberHeader, (_device, place) => place + 1],
    ['Name', ({ name }) => name],
    layout.serials && ['Serial', ({ serial }) => (zerosLost ? Number(serial) : serial)],
    layout.sites && ['Site', ({ site }) => SITES[site]],
    layout.positions && ['Lat,Lon', ({ lat }) => `${lat.toFixed(4)},142.1`],
  ].filter(Boolean);
  const rows = devices.map((device, place) => columns.map(([, cellOf]) => cellOf(device, place)));
  return [columns.map(([header]) => header), ...rows].join('\n');
}

/** Each device keeps its `origin`, the place that it had in the first sheet. One row is always left alone. */
function edited(devices, edits, sorted: boolean) {
  const rows = devices.map((device, index) => ({ ...device, ...edits[index - 1] }));
  const swapping = rows.filter(({ edit }) => edit === 'swap serials');
  const result = rows.flatMap((row) => {
    const { origin, lat, site } = row;
    const inserted = { ...row, origin: undefined, name: `Extra ${origin}`, serial: `009${origin}0`, lat: lat - 0.0003 };
    const outcomes = {
      rename: { ...row, name: `Renamed ${origin}` },
      move: { ...row, lat: lat - 0.0005 },
      'new site': { ...row, site: (site + 1) % SITES.length },
      'new serial': { ...row, serial: `007${origin}0` },
      'swap serials': { ...row, serial: swapping.at(swapping.indexOf(row) - 1)?.serial },
      delete: [],
      insert: [inserted, row],
    };
    return outcomes[row.edit] ?? row;
  });
  return sorted ? sortBy(result, ['order']) : result;
}

test('importing an edited sheet never doubles or swaps a device', async () => {
  const server = await startTestServer();
  const owner = await newAdmin(server);
  const tally = { rows: 0, asked: 0 };

  async function check(layout, edits, { sorted, zerosLost, siteRenamed, filename }) {
    const admin = inOrg(owner, (await owner.post('/orgs', { name: 'Farm', timezone: 'UTC' })).id);
    const [home] = await Promise.all(SITES.map((name) => addSite(admin, { name })));
    const options = layout.positions ? {} : { site_id: home.id };
    // With neither serials nor positions, namesakes that change places leave no trace in a sheet.
    const repeats = layout.namesRepeat && layout.sites && layout.positions ? SITES.length : 1;
    const devices = Array.from({ length: edits.length + 1 }, (_, origin) => ({
      origin,
      name: `Probe ${Math.floor(origin / repeats)}`,
      serial: `004${origin}0`,
      site: origin % SITES.length,
      lat: -34.1 - origin / 1000,
    }));
    const { keys } = await importFile(admin, 'devices', sheetOf(devices, layout), {
      ...options,
      filename: 'fleet.csv',
    });
    if (siteRenamed) await admin.patch(`/sites/${home.id}`, { name: 'Home Orchard' });

    const rows = edited(devices, edits, sorted);
    const file = sheetOf(rows, layout, zerosLost);
    const truthOf = (row: number) => keys[rows[row - 2].origin]?.id ?? 'new';
    const { preview } = await importFile(admin, 'devices', file, { ...options, filename, preview: true });
    const answers = Object.fromEntries(preview.questions.map(({ row }) => [row, truthOf(row)]));
    const result = await importFile(admin, 'devices', file, { ...options, filename, answers });

    expect(result.skipped).toEqual([]);
    expect(result.keys.map(({ name }) => name)).toEqual(rows.flatMap(({ origin, name }) => (keys[origin] ? [] : name)));
    const stored = keyBy(await listAll(admin, '/devices'), ({ id }) => id);
    for (const { origin, name, serial, lat } of rows.filter((row) => keys[row.origin])) {
      const device = stored[keys[origin].id];
      expect(device).toMatchObject({ name, lat: layout.positions ? expect.closeTo(lat, 5) : null });
      if (layout.serials) expect(Number(device.external_id)).toBe(Number(serial));
    }
    tally.rows += rows.length;
    tally.asked += preview.questions.length;
  }

  try {
    await fc.assert(fc.asyncProperty(layouts, fc.array(rowEdits, { minLength: 1, maxLength: 11 }), fileEdits, check), {
      seed: Number(process.env.FUZZ_SEED ?? 1),
      numRuns: Number(process.env.FUZZ_CASES ?? 40),
    });
  } finally {
    await server.stop();
  }
  // Asking about every row would pass the rest.
  expect(tally.asked / tally.rows).toBeLessThan(0.3);
}, 600_000);
