import type { RequestHandler, Response } from 'express';

import { editDevices } from '@/api/devices/edit';
import { parseChannels } from '@/api/fleet/load';
import { ingestStatus, type Intake } from '@/api/ingest/intake';
import { invalid, unauthorized } from '@/api/platform/http/errors';
import { bearerToken } from '@/api/platform/http/replies';
import { route, type Route } from '@/api/platform/http/route';
import { ownScope } from '@/api/platform/scope';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import type { DeviceChanges } from '@/domain/devices/calls';
import { keysOf } from '@/domain/devices/channels';
import { MAX_CHANNELS, type DeviceProfile } from '@/domain/devices/schemas';
import { postChirpStackEvent, postThingsStackUplink } from '@/domain/integrations/lorawanCalls';
import { channelsFor, fromChirpStack, fromThingsStack, type Uplink } from '@/domain/integrations/uplinks';
import type { IngestResult } from '@/domain/readings/calls';
import { decodeMessage } from '@/domain/readings/decode';

import { noteUnknownDevice } from './unknownDevices';

const NOTHING: IngestResult = { accepted: 0, duplicates: 0, rejected: [] };

/** Ingest would make the new channels too, but without their units. A position set in Lapwing is never replaced. */
function whatIsNew(device: Pick<DeviceProfile, 'channels' | 'lat'>, { readings, position }: Uplink): DeviceChanges {
  const keys = new Set(device.channels.flatMap(keysOf));
  const added = channelsFor(readings.filter(({ channel }) => !keys.has(channel)));
  const channels = [...device.channels, ...added].slice(0, MAX_CHANNELS);
  return { ...(channels.length > device.channels.length && { channels }), ...(device.lat === null && position) };
}

export function uplinkRoutes({ database, now }: Services, intake: Intake): Route[] {
  const checkKey: RequestHandler = async (request, response, next) => {
    const key = await database.brief.read
      .selectFrom('integration_keys')
      .select('org_id')
      .where('token_hash', '=', hashSecret(bearerToken(request) ?? ''))
      .executeTakeFirst();
    if (!key) throw unauthorized('This integration key is not known, or has been revoked.');
    response.locals.orgId = key.org_id;
    next();
  };

  async function receive(sent: Uplink | undefined, response: Response): Promise<IngestResult> {
    if (!sent) return NOTHING;
    const { orgId } = response.locals as { orgId: string };
    const { externalId } = sent;
    const message = decodeMessage({ readings: sent.readings }, now());
    if (message.fault) throw invalid(message.fault.field, message.fault.message);
    const uplink = {
      ...sent,
      readings: message.readings.map(({ index, ts }) => ({ ...sent.readings[index], ts: ts ?? now() })),
    };
    const device = await database.brief.read
      .selectFrom('devices')
      .select(['id', 'archived', 'channels', 'lat'])
      .where('external_id', 'in', [externalId, externalId.toLowerCase(), externalId.toUpperCase()])
      .where('org_id', '=', orgId)
      .executeTakeFirst();

    if (!device || device.archived) {
      if (!device) await database.write((tx) => noteUnknownDevice(tx, orgId, uplink));
      // Not an error, since a network server may suspend a failing webhook for all of its devices.
      response.status(202);
      const reason = `the device ${externalId} ${device ? 'is archived' : 'is not known: add it under Integrations'}`;
      return { ...NOTHING, rejected: [{ index: 0, reason }] };
    }
    if (Object.keys(whatIsNew({ ...device, channels: parseChannels(device.channels) }, uplink)).length > 0)
      await database.write((tx) =>
        editDevices(tx, ownScope(orgId), [device.id], (current) => whatIsNew(current, uplink)),
      );
    const result = await intake.submit({ sender: { deviceId: device.id }, message });
    response.status(ingestStatus(result));
    return result;
  }

  const before = [checkKey];
  return [
    route(postThingsStackUplink, ({ body, response }) => receive(fromThingsStack(body), response), { before }),
    route(postChirpStackEvent, ({ body, query, response }) => receive(fromChirpStack(body, query.event), response), {
      before,
    }),
  ];
}
