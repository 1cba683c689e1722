import { randomUUID } from 'node:crypto';

import { insertMany } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import { requireRoom } from '@/api/platform/quotas';
import { nameKey } from '@/domain/imports/cells';

export interface Named {
  id: string;
  name: string;
}

const TABLES = { projects: 'projects', groups: 'device_groups' } as const;

const createStep = defineTask({
  kind: 'imports.named',
  smallestSlice: 500,
  async apply(tx, added: Named[], { kind, orgId }: { kind: keyof typeof TABLES; orgId: string }) {
    await insertMany(
      tx,
      TABLES[kind],
      added.map((named) => ({ ...named, org_id: orgId })),
    );
    tx.announce({ topic: kind, org_id: orgId, ids: added.map(({ id }) => id) });
  },
});

/** The projects or groups that a file names. Those that do not exist yet are made. */
export class NamedList {
  readonly added: Named[] = [];
  private readonly ids: Map<string, string>;
  private readonly names: Map<string, string>;

  constructor(
    private readonly kind: keyof typeof TABLES,
    existing: Named[],
  ) {
    this.ids = new Map(existing.map(({ id, name }) => [nameKey(name), id]));
    this.names = new Map(existing.map(({ id, name }) => [id, name]));
  }

  nameOf(id: string): string | undefined {
    return this.names.get(id);
  }

  idOf(name: string): string {
    const known = this.ids.get(nameKey(name));
    if (known) return known;
    const id = randomUUID();
    this.ids.set(nameKey(name), id);
    this.names.set(id, name);
    this.added.push({ id, name });
    return id;
  }

  async step(db: Db, orgId: string): Promise<Step> {
    await requireRoom(db, TABLES[this.kind], orgId, this.added.length);
    return createStep(this.added, { kind: this.kind, orgId });
  }
}
