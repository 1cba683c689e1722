import { findByExternalId } from '@/api/fleet/externalIds';
import { readLastMessage } from '@/api/fleet/lastMessages';
import { pageOfDevices, readDevice } from '@/api/fleet/read';
import { loadReach } from '@/api/members/people';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route, type Feature, type Route } from '@/api/platform/http/route';
import type { Scope } from '@/api/platform/scope';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { defaultPolicy } from '@/domain/alerts/reach';
import {
  createDevice,
  deleteDevice,
  getDevice,
  getLastMessage,
  listDevices,
  renewKey,
  updateDevice,
} from '@/domain/devices/calls';
import { withWholeChannels } from '@/domain/devices/channelChanges';

import { bulkRoutes, regroup } from './bulk';
import { channelRoutes } from './channels';
import { createDevices } from './create';
import { editDevices } from './edit';
import { matchFieldsRoute } from './matchFields';
import { channelMerges } from './merge';
import { removeDevice } from './remove';
import { templateRoutes } from './templates';

/** A LoRaWAN server and an import find a device by its external id, so a second one would get the first's data. */
async function requireFreeExternalId(tx: Tx, scope: Scope, id: string, externalId?: string | null): Promise<void> {
  if (!externalId) return;
  const other = (await findByExternalId(tx.db, scope.org_id, externalId)).find((device) => device.id !== id);
  if (other) throw invalid('external_id', `${other.name} already has this id`);
}

const deviceRoutes: Route[] = [
  route(createDevice, ({ body: { audience, ...device }, scope, services, write }) =>
    write(async (tx) => {
      const told = audience ?? defaultPolicy(scope.user_id, await loadReach(tx.db, services, scope.org_id));
      const [{ id, key }] = await createDevices(tx, scope, [device], told);
      await requireFreeExternalId(tx, scope, id, device.external_id);
      return { ...(await readDevice(tx.db, scope, id, tx.now)), key };
    }),
  ),
  route(listDevices, ({ query, scope, db, services }) => pageOfDevices(db, scope, query, services.now())),
  route(getDevice, ({ params, scope, db, services }) => readDevice(db, scope, params.id, services.now())),
  route(getLastMessage, async ({ params, scope, db }) => ({
    last_message: await readLastMessage(db, scope, params.id),
  })),
  route(updateDevice, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      const { add_group_ids, remove_group_ids, ...changes } = body;
      await editDevices(tx, scope, [id], ({ channels }) => withWholeChannels(channels, changes));
      await requireFreeExternalId(tx, scope, id, changes.external_id);
      await regroup(tx, scope, [id], body);
      return readDevice(tx.db, scope, id, tx.now);
    }),
  ),
  route(renewKey, ({ params, scope, write }) =>
    write(async (tx) => {
      const key = newSecret('deviceKey');
      await editDevices(tx, scope, [params.id], () => ({ key_hash: hashSecret(key) }));
      return { key };
    }),
  ),
  route(deleteDevice, ({ params, scope, write }) => write((tx) => removeDevice(tx, scope, params.id))),
];

export function deviceFeature(services: Services): Feature {
  return {
    routes: [...deviceRoutes, ...bulkRoutes, ...channelRoutes, matchFieldsRoute, ...templateRoutes],
    jobs: [channelMerges(services)],
  };
}
