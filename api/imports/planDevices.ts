import { setImmediate as nextTurn } from 'node:timers/promises';

import { chunk, compact, countBy, sumBy, uniq } from 'es-toolkit';

import { checkRecipients } from '@/api/alerts/rules';
import { prepareDevices, type KeyedDevice } from '@/api/devices/create';
import { checkDevices } from '@/api/fleet/store';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import { given } from '@/domain/devices/channels';
import type { Skipped } from '@/domain/imports/calls';
import { deviceTypeIn, keepUsable } from '@/domain/imports/cells';
import { idRegister } from '@/domain/imports/idRegister';
import { matchRows, positionKey } from '@/domain/imports/match';
import { withThousands } from '@/domain/measures/format';

import { deviceSteps } from './deviceSteps';
import { groupChoice } from './groupChoice';
import { actionFor, mapInTurns, nameFor, risingIds, ROWS_AT_A_TIME, type Planner } from './plan';
import { SiteDirectory } from './siteDirectory';
import { TemplateChoice } from './templateChoice';
import { badFile } from './thread';

const MOST_UNKNOWN_TEMPLATES = 30;
const MOST_PARTS = 1_000_000;

export const planDevices: Planner = async (db, job) => {
  const {
    scope,
    file: { entries, idsAreLocal },
  } = job;
  const { org_id: orgId } = scope;
  const sites = await SiteDirectory.open(db, job);
  const groups = await groupChoice(db, orgId);
  const templates = new TemplateChoice(job);
  const existing = await db
    .selectFrom('devices')
    .select(['id', 'external_id', 'name', 'site_id', 'lat', 'lon', 'type', 'tags', 'expected_interval_s'])
    .where('org_id', '=', orgId)
    .orderBy('no')
    .execute();
  const externalIds = idRegister(existing);
  const homes = entries.map((entry) => sites.find(entry));
  const matches = matchRows(
    entries.map(({ lapwing_id: id, external_id: externalId, name, unnamed, position }, index) => ({
      id,
      externalId,
      name,
      unnamed,
      home: homes[index]?.id,
      spot: position && positionKey(position),
    })),
    existing.map(({ id, external_id: externalId, name, site_id: home, lat, lon }) => ({
      id,
      externalId,
      name,
      home,
      spot: lat === null || lon === null ? undefined : positionKey({ lat, lon }),
    })),
    idsAreLocal,
  );
  await nextTurn();

  const skipped: Skipped[] = [];
  const newId = risingIds(entries.length);
  const rows = keepUsable(entries, skipped, (entry, index) => {
    const before = existing.at(matches[index] ?? Infinity);
    const id = before?.id ?? newId();
    const template = before ? undefined : templates.templateOf(entry);
    const site = sites.settle(entry, homes[index], before?.site_id);
    const fields = {
      name: nameFor(entry, before),
      site_id: site.id,
      external_id: externalIds.claim(entry, id),
      lat: entry.position?.lat,
      lon: entry.position?.lon,
      type: entry.type ?? (before || template || !entry.template ? undefined : deviceTypeIn(entry.template)),
      tags: entry.tags,
      expected_interval_s: entry.expected_interval_s,
    };
    const groupIds = groups.idsToJoin(entry, id);
    const action =
      before && groupIds.length > 0
        ? 'update'
        : actionFor(before && { ...before, tags: JSON.parse(before.tags) as string[] }, before ? given(fields) : {});
    return { entry, id, fields, template, groupIds, site: site.name, action };
  });

  const created = rows.filter(({ action }) => action === 'create');
  const parts = {
    channels: sumBy(created, ({ entry, template }) => (entry.channels ?? template?.channels)?.length ?? 0),
    'alert rules': sumBy(created, ({ template }) => templates.rulesOf(template).length),
    'group memberships': sumBy(rows, ({ groupIds }) => groupIds.length),
  };
  for (const [things, count] of Object.entries(parts)) {
    if (count > MOST_PARTS)
      throw badFile(
        `The file would make more than ${withThousands(MOST_PARTS)} ${things}, which is the limit. Split it.`,
      );
  }
  const additions = await mapInTurns(created, ({ entry, id, fields, template, groupIds }): KeyedDevice =>
    Object.assign(fields, {
      id,
      key_hash: '',
      template_id: template?.id,
      channels: entry.channels,
      rules: entry.channels && templates.rulesOf(template, entry.channels),
      group_ids: groupIds,
    }),
  );
  const used = compact(uniq(created.map(({ template }) => template)));
  const context = {
    scope,
    audience: job.audience,
    templates: used.map((template) => ({ ...template, rules: templates.rulesOf(template) })),
  };
  for (const part of chunk(additions, ROWS_AT_A_TIME)) {
    await nextTurn();
    checkDevices(prepareDevices(part, context.templates, job.audience));
  }

  return {
    rows,
    skipped,
    notes: [...externalIds.notes(), ...groups.notes()],
    also_created: {
      sites: sites.added.size,
      groups: groups.list.added.length,
      rules: parts['alert rules'],
    },
    templates: {
      template_counts: Object.entries(countBy(additions, (device) => device.template_id ?? '')).map(
        ([id, devices]) => ({
          template_id: id || null,
          devices,
        }),
      ),
      rows_without_template: templates.rowsWithout,
      unknown_templates: [...templates.unknown].slice(0, MOST_UNKNOWN_TEMPLATES),
    },
    async prepare() {
      if (parts['alert rules'] > 0) await checkRecipients(db, orgId, job.audience.recipient_user_ids);
      const keys = await mapInTurns(created, ({ id, fields, site }, index) => {
        const key = newSecret('deviceKey');
        additions[index].key_hash = hashSecret(key);
        return { id, name: fields.name, site, external_id: fields.external_id || null, key };
      });
      const updates = rows
        .filter(({ action }) => action === 'update')
        .map(({ id, fields, groupIds }) => ({ id, fields, groupIds }));
      const steps = [
        ...(await sites.steps(db)),
        await groups.list.step(db, orgId),
        ...(await deviceSteps(db, context, additions, updates)),
      ];
      return { steps, keys };
    },
  };
};
