import { editDevices } from '@/api/devices/edit';
import { findByExternalId } from '@/api/fleet/externalIds';
import type { Intake, Refusal } from '@/api/ingest/intake';
import { ownScope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import type { Uplink } from '@/domain/integrations/uplinks';
import type { IngestResult } from '@/domain/readings/calls';

import { noteUnknownDevice } from './unknownDevices';

/** Hands a message to the organisation's device of its external id. Without one, the sender is offered for adding. */
export async function deliverUplink(
  { database }: Services,
  intake: Intake,
  orgId: string,
  uplink: Uplink,
): Promise<IngestResult | Refusal | 'unknown_device'> {
  const { externalId, position, message } = uplink;
  const device = (await findByExternalId(database.inline.read, orgId, externalId)).at(0);
  const isReal = !message.simulated && !message.fault;
  if (!device) {
    if (isReal) await database.write((tx) => noteUnknownDevice(tx, orgId, uplink));
    return 'unknown_device';
  }
  if (device.archived) return 'archived';
  // A position set in Lapwing is never replaced.
  if (isReal && position && device.lat === null)
    await database.write((tx) =>
      editDevices(tx, ownScope(orgId), [device.id], ({ lat }) => (lat === null ? position : {})),
    );
  const outcome = await intake.submit({ sender: { deviceId: device.id }, message });
  return typeof outcome === 'string' ? outcome : outcome.result;
}
