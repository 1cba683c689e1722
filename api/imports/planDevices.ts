import { chunk, compact, countBy, difference, sumBy, uniq, pick } from 'es-toolkit';

import { checkRecipients } from '@/api/alerts/rules';
import { prepareDevices, type KeyedDevice } from '@/api/devices/create';
import { checkDevices } from '@/api/fleet/store';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import { recipientIdsOf } from '@/domain/alerts/reach';
import { withThousands } from '@/domain/measures/format';
import { TANK_FIELDS } from '@/domain/imports/tanks';

import { deviceRows } from './deviceRows';
import { deviceSteps } from './deviceSteps';
import { groupChoice } from './groupChoice';
import { risingIds, type Planner } from './plan';
import { SiteDirectory } from './siteDirectory';
import { TemplateChoice } from './templateChoice';
import { badFile } from './threadPool';

const MOST_UNKNOWN_TEMPLATES = 30;
const MOST_PARTS = 1_000_000;
/** With their rules, all the devices of a large file would fill the thread's memory. */
const CHECKED_AT_ONCE = 2000;

const idsOf = (things: { id: string }[]): string[] => things.map(({ id }) => id);

export const planDevices: Planner = async (db, job) => {
  const { scope } = job;
  const { org_id: orgId } = scope;
  const sites = await SiteDirectory.open(db, job);
  const groups = await groupChoice(db, orgId);
  const templates = new TemplateChoice(job);
  const newId = risingIds(job.file.entries.length);
  const { rows, skipped, matching, notes } = await deviceRows(db, job, { sites, groups, templates, newId });

  const created = rows.filter(({ action }) => action === 'create');
  const templated = rows.filter(({ action, takesTemplate }) => action === 'create' || takesTemplate);
  const parts = {
    channels: sumBy(templated, ({ entry, template }) => (entry.channels ?? template?.channels)?.length ?? 0),
    'alert rules': sumBy(
      templated,
      ({ entry, template, before }) => templates.rulesOf(template, before ? undefined : entry.channels).length,
    ),
    'group memberships': sumBy(rows, ({ entry }) => entry.groups?.length ?? 0),
  };
  for (const [things, count] of Object.entries(parts)) {
    if (count > MOST_PARTS)
      throw badFile(
        `The file would make more than ${withThousands(MOST_PARTS)} ${things}, which is the limit. Split it.`,
      );
  }
  const additions = created.map(({ entry, id, fields, template, marked, groups: memberOf }): KeyedDevice =>
    Object.assign(fields, {
      id,
      key_hash: '',
      template_id: template?.id,
      channels: marked ?? entry.channels,
      rules: entry.channels && templates.rulesOf(template, entry.channels),
      group_ids: idsOf(memberOf),
    }),
  );
  const used = compact(uniq(templated.map(({ template }) => template)));
  const context = {
    scope,
    audience: job.audience,
    templates: used.map((template) => ({ ...template, rules: templates.rulesOf(template) })),
  };
  for (const part of chunk(additions, CHECKED_AT_ONCE)) {
    checkDevices(prepareDevices(part, context.templates, job.audience));
  }

  return {
    rows,
    skipped,
    matching,
    notes: [...sites.notes(), ...notes, ...groups.notes()],
    also_created: {
      sites: sites.added.size,
      groups: groups.list.added.length,
      rules: parts['alert rules'],
    },
    templates: {
      template_counts: Object.entries(countBy(templated, ({ template }) => template?.id ?? '')).map(
        ([id, devices]) => ({
          template_id: id || null,
          devices,
        }),
      ),
      rows_without_template: templates.rowsWithout,
      unknown_templates: [...templates.unknown].slice(0, MOST_UNKNOWN_TEMPLATES),
    },
    async prepare() {
      if (parts['alert rules'] > 0) await checkRecipients(db, orgId, recipientIdsOf(job.audience));
      const keys = created.map(({ id, fields, site }, index) => {
        const key = newSecret('deviceKey');
        additions[index].key_hash = hashSecret(key);
        return { id, name: fields.name, site, external_id: fields.external_id || null, key };
      });
      const updates = rows
        .filter(({ action }) => action === 'update')
        .map(({ entry, id, fields, template, takesTemplate, groups: memberOf }) => {
          const [before, after] = [idsOf(groups.groupsOf(id)), idsOf(memberOf)];
          const templateId = takesTemplate ? (template?.id ?? null) : undefined;
          const marks = pick(entry, ['low_mark', 'high_mark', ...TANK_FIELDS]);
          return { id, fields, marks, templateId, joins: difference(after, before), leaves: difference(before, after) };
        });
      const steps = [
        ...(await sites.steps(db)),
        await groups.list.step(db, orgId),
        ...(await deviceSteps(db, context, additions, updates)),
      ];
      return { steps, keys };
    },
  };
};
