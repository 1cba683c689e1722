import { AliasNode, TableNode, type KyselyPlugin, type OperationNode, type RootOperationNode } from 'kysely';

import { ASSET_KINDS, type AssetKind } from '@/domain/live/protocol';

import type { Tx } from './types';

const KIND_OF_TABLE: Record<string, AssetKind | undefined> = {
  projects: 'projects',
  sites: 'sites',
  areas: 'areas',
  lines: 'lines',
  device_groups: 'groups',
  group_members: 'groups',
  devices: 'devices',
};

/** What the foreign keys change when a row is deleted. */
const CASCADES: Record<string, AssetKind[] | undefined> = {
  projects: ['sites'],
  sites: ['areas', 'lines'],
  devices: ['groups'],
};

function tableName(node: OperationNode | undefined): string {
  if (node && AliasNode.is(node)) return tableName(node.node);
  return node && TableNode.is(node) ? node.table.identifier.name : '';
}

/**
 * Revisions are made from what a transaction announces, and an app would never learn of an edit that has none. So a
 * transaction that writes to an asset's table, and does not announce that kind, is rolled back.
 */
export class AssetGuard {
  private readonly written = new Set<AssetKind>();
  private readonly announced = new Set<string>();

  readonly plugin: KyselyPlugin = {
    transformQuery: ({ node }) => {
      this.noteQuery(node);
      return node;
    },
    transformResult: async ({ result }) => result,
  };

  noteWrite(table: string): void {
    const kind = KIND_OF_TABLE[table];
    if (kind) this.written.add(kind);
  }

  noteAnnouncement(topic: string): void {
    this.announced.add(topic);
  }

  check(): void {
    for (const kind of this.written)
      if (!this.announced.has(kind)) throw new Error(`A transaction changed ${kind} without announcing their ids`);
  }

  private noteQuery(node: RootOperationNode): void {
    if (node.kind === 'InsertQueryNode') this.noteWrite(tableName(node.into));
    if (node.kind === 'UpdateQueryNode') this.noteWrite(tableName(node.table));
    if (node.kind !== 'DeleteQueryNode') return;
    const table = tableName(node.from.froms[0]);
    this.noteWrite(table);
    for (const kind of CASCADES[table] ?? []) this.written.add(kind);
  }
}

/** For work that no app can be following: copying a whole database, or erasing an organisation without members. */
export function withoutRevision(tx: Tx): void {
  for (const topic of ASSET_KINDS) tx.announce({ topic, org_id: null, ids: [] });
}
