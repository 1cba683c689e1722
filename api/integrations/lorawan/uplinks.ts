import type { Request, RequestHandler, Response } from 'express';

import { ingestStatus, REFUSALS } from '@/api/ingest/http';
import type { Intake } from '@/api/ingest/intake';
import { invalid, unauthorized } from '@/api/platform/http/errors';
import { bearerToken } from '@/api/platform/http/replies';
import { route, type Route } from '@/api/platform/http/route';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { postChirpStackEvent, postThingsStackUplink } from '@/domain/integrations/lorawanCalls';
import { fromChirpStack, fromThingsStack, type Uplink } from '@/domain/integrations/uplinks';
import type { IngestResult } from '@/domain/readings/calls';

import { deliverUplink } from './deliver';

const NOTHING: IngestResult = { accepted: 0, duplicates: 0, rejected: [] };

export function uplinkRoutes(services: Services, intake: Intake): Route[] {
  const { database, now } = services;
  const checkKey: RequestHandler = async (request, response, next) => {
    const key = await database.inline.read
      .selectFrom('integration_keys')
      .select('org_id')
      .where('token_hash', '=', hashSecret(bearerToken(request) ?? ''))
      .executeTakeFirst();
    if (!key) throw unauthorized('This integration key is not known, or has been revoked.');
    response.locals.orgId = key.org_id;
    next();
  };

  async function receive(uplink: Uplink | undefined, request: Request, response: Response): Promise<IngestResult> {
    if (!uplink) return NOTHING;
    const { externalId, message } = uplink;
    message.text = JSON.stringify(request.body);
    const outcome = await deliverUplink(services, intake, (response.locals as { orgId: string }).orgId, uplink);
    if (message.fault) throw invalid(message.fault.field, message.fault.message);
    if (outcome === 'unknown_device' || outcome === 'archived') {
      // Not an error, since a network server may suspend a failing webhook for all of its devices.
      response.status(202);
      const why = outcome === 'archived' ? 'is archived' : 'is not known: add it under Integrations';
      return { ...NOTHING, rejected: [{ index: 0, reason: `the device ${externalId} ${why}` }] };
    }
    if (typeof outcome === 'string') throw REFUSALS[outcome];
    response.status(ingestStatus(outcome));
    return outcome;
  }

  const options = { before: [checkKey] };
  return [
    route(
      postThingsStackUplink,
      ({ body, request, response }) => receive(fromThingsStack(body, now()), request, response),
      options,
    ),
    route(
      postChirpStackEvent,
      ({ body, query, request, response }) => receive(fromChirpStack(body, query.event, now()), request, response),
      options,
    ),
  ];
}
