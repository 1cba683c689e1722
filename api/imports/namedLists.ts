import { randomUUID } from 'node:crypto';

import { insertMany } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { checkCount } from '@/api/platform/quotas';
import { nameKey } from '@/domain/imports/cells';

interface Named {
  id: string;
  name: string;
}

const TABLES = { projects: 'projects', groups: 'device_groups' } as const;

/** The projects or groups that a file names. Those that do not exist yet are made. */
export class NamedList {
  readonly added: Named[] = [];
  private readonly ids: Map<string, string>;

  constructor(
    private readonly kind: keyof typeof TABLES,
    existing: Named[],
  ) {
    this.ids = new Map(existing.map(({ id, name }) => [nameKey(name), id]));
  }

  idOf(name: string): string {
    const known = this.ids.get(nameKey(name));
    if (known) return known;
    const id = randomUUID();
    this.ids.set(nameKey(name), id);
    this.added.push({ id, name });
    return id;
  }

  async write(tx: Tx, orgId: string): Promise<void> {
    await insertMany(
      tx,
      TABLES[this.kind],
      this.added.map((named) => ({ ...named, org_id: orgId })),
    );
    await checkCount(tx.db, TABLES[this.kind], orgId);
    tx.announce({ topic: this.kind, org_id: orgId, ids: this.added.map(({ id }) => id) });
  }
}
