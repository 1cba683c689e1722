import { chunk } from 'es-toolkit';

import type { BulkInsert, BulkValue, Tx } from '@/api/platform/database/types';
import { checkCount } from '@/api/platform/quotas';

import { ROWS_AT_A_TIME } from './plan';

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
} as const;

/** Creates those that are new and updates the rest. Their order is kept, as a later import pairs repeats by it. */
export async function upsert<Table extends keyof typeof COLUMNS>(
  tx: Tx,
  orgId: string,
  table: Table,
  things: (Record<keyof (typeof COLUMNS)[Table], BulkValue> & { id: string })[],
): Promise<void> {
  if (things.length === 0) return;
  const names = Object.keys(COLUMNS[table]) as (keyof (typeof COLUMNS)[Table] & string)[];
  const statement: BulkInsert = {
    table,
    columns: { id: 'text', org_id: 'text', created_at: 'bigint', import_order: 'bigint', ...COLUMNS[table] },
    onConflict: `on conflict (id) do update set ${names.map((name) => `${name} = excluded.${name}`).join()}`,
  };
  let order = 0;
  for (const part of chunk(things, ROWS_AT_A_TIME)) {
    await tx.bulkInsert(
      statement,
      part.flatMap((thing) => [thing.id, orgId, tx.now, order++, ...names.map((name) => thing[name])]),
    );
  }
  await checkCount(tx.db, table, orgId);
  tx.announce({ topic: table, org_id: orgId, ids: things.map(({ id }) => id) });
}
