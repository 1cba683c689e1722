import type { BulkInsert, BulkValue } from '@/api/platform/database/types';
import { defineTask, type Step } from '@/api/platform/plans/steps';

import type { ImportJob } from './plan';

const SHARED_COLUMNS = { name: 'text', external_id: 'text' } as const;
const COLUMNS = {
  sites: {
    ...SHARED_COLUMNS,
    project_id: 'text',
    location_label: 'text',
    lat: 'float8',
    lon: 'float8',
    use: 'text',
    timezone: 'text',
    notes: 'text',
  },
  areas: { ...SHARED_COLUMNS, site_id: 'text', purpose: 'text', hectares: 'float8', geometry: 'text', circle: 'text' },
  lines: { name: 'text', site_id: 'text', kind: 'text', length_m: 'float8', geometry: 'text' },
} as const;

type Table = keyof typeof COLUMNS;
export type Upserted<Name extends Table> = Record<keyof (typeof COLUMNS)[Name], BulkValue> & { id: string };
type Row = [id: string, order: number, ...values: BulkValue[]];

const rowsStep = defineTask({
  kind: 'imports.upsert',
  smallestSlice: 10,
  async apply(tx, rows: Row[], { table, orgId, createdAt }: { table: Table; orgId: string; createdAt: number }) {
    const assignments = Object.keys(COLUMNS[table]).map((name) => `${name} = excluded.${name}`);
    const statement: BulkInsert = {
      table,
      columns: { org_id: 'text', created_at: 'bigint', id: 'text', import_order: 'bigint', ...COLUMNS[table] },
      onConflict: `on conflict (id) do update set ${assignments.join()}`,
    };
    await tx.bulkInsert(
      statement,
      rows.flatMap((row) => [orgId, createdAt, ...row]),
    );
    tx.announce({ topic: table, org_id: orgId, ids: rows.map(([id]) => id) });
  },
});

/** Creates those that are new and updates the rest. Their order is kept, as a later import pairs repeats by it. */
export function upsertStep<Name extends Table>({ scope, now }: ImportJob, table: Name, things: Upserted<Name>[]): Step {
  const names = Object.keys(COLUMNS[table]) as (keyof (typeof COLUMNS)[Name])[];
  const rows = things.map((thing, order): Row => [thing.id, order, ...names.map((name) => thing[name])]);
  return rowsStep(rows, { table, orgId: scope.org_id, createdAt: now });
}
