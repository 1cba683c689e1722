import { chunk } from 'es-toolkit';

import type { Db } from '@/api/platform/database/types';
import { readAhead } from '@/api/platform/readAhead';
import { inScope, type Scope } from '@/api/platform/scope';
import { ESTATE_KINDS, type EstateKind } from '@/domain/live/protocol';
import { devicePacker } from '@/domain/live/snapshot';

import { currentCursor } from './cursor';
import { IDS_IN_A_PAGE, LOADERS } from './estate';

async function pagesOfIds(db: Db, scope: Scope, table: 'sites' | 'areas' | 'lines' | 'devices'): Promise<string[][]> {
  const rows = await db.selectFrom(table).select('id').where(inScope(scope, table)).execute();
  return chunk(
    rows.map(({ id }) => id),
    IDS_IN_A_PAGE,
  );
}

/** In pieces, so that 50,000 devices neither fill the heap nor keep readings waiting. */
export async function* snapshotText(db: Db, scope: Scope, now: number): AsyncGenerator<string> {
  const devices = await pagesOfIds(db, scope, 'devices');
  const paged: Partial<Record<EstateKind, string[][]>> = {
    sites: await pagesOfIds(db, scope, 'sites'),
    areas: await pagesOfIds(db, scope, 'areas'),
    lines: await pagesOfIds(db, scope, 'lines'),
    devices,
    states: devices,
  };
  const { channelSets, packDevice } = devicePacker();
  async function* pagesOf(kind: EstateKind): AsyncGenerator<object[]> {
    for (const ids of paged[kind] ?? [undefined])
      yield kind === 'devices'
        ? (await LOADERS.devices(db, scope, ids, now)).map(packDevice)
        : LOADERS[kind](db, scope, ids, now);
  }
  yield `{"now":${now},"cursor":${JSON.stringify(await currentCursor(db, scope))}`;
  for (const kind of ESTATE_KINDS) {
    yield `,"${kind}":[`;
    let separator = '';
    for await (const items of readAhead(pagesOf(kind))) {
      yield separator + JSON.stringify(items).slice(1, -1);
      separator = ',';
    }
    yield ']';
  }
  yield `,"channel_sets":${JSON.stringify(channelSets)}}`;
}
