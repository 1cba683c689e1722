import { isEqual, unionBy } from 'es-toolkit';

import { changesForTemplate } from '@/api/devices/applyTemplate';
import { PROFILE_COLUMNS, toProfile } from '@/api/fleet/load';
import { devicesIn } from '@/api/fleet/select';
import type { Db } from '@/api/platform/database/types';
import { ownScope } from '@/api/platform/scope';
import { applyChanges } from '@/domain/devices/changes';
import type { ChannelInput } from '@/domain/devices/channels';
import { DEVICE_TYPES, type ChannelSpec, type DeviceProfile } from '@/domain/devices/schemas';
import type { Template } from '@/domain/devices/templates';
import type { Position } from '@/domain/devices/view';
import type { Skipped } from '@/domain/imports/calls';
import { deviceTypeIn, keepUsable, listCell } from '@/domain/imports/cells';
import { changedCells, externalIdFor, isEmptied, nameFor, type Cells } from '@/domain/imports/changes';
import type { Entry } from '@/domain/imports/entries';
import { refusedIdChanges } from '@/domain/imports/externalIds';
import type { Field } from '@/domain/imports/fields';
import { markedChannel, withRowMarks } from '@/domain/imports/marks';
import { matchEntries } from '@/domain/imports/questions';
import { tankOf } from '@/domain/imports/tanks';
import { countOf, formatInterval } from '@/domain/measures/format';
import { formatPosition } from '@/domain/sites/coordinates';

import type { GroupChoice } from './groupChoice';
import type { Named } from './namedLists';
import { outcomeOf, type ImportJob, type Plan, type PlannedRow } from './plan';
import type { SiteDirectory } from './siteDirectory';
import type { TemplateChoice } from './templateChoice';

/** What is undefined stays as it is or, on a new device, takes its default. */
type Fields = Pick<DeviceProfile, 'name' | 'site_id' | 'external_id'> &
  Partial<Pick<DeviceProfile, 'lat' | 'lon' | 'type' | 'tags' | 'expected_interval_s'>>;

interface Draft {
  entry: Entry;
  id: string;
  before: DeviceProfile | undefined;
  fields: Fields;
  site: string;
  template: Template | undefined;
  takesTemplate: boolean;
  /** The device's channels with the row's marks, if it gives any. */
  marked: ChannelInput[] | undefined;
  groups: Named[];
}

export type DeviceRow = Draft & PlannedRow;

interface Choices {
  sites: SiteDirectory;
  groups: GroupChoice;
  templates: TemplateChoice;
  newId(): string;
}

function positionOf({ lat, lon }: Fields): Position | undefined {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : undefined;
}

function cellsOf(
  device: DeviceProfile,
  site: string | undefined,
  template: Template | undefined,
  groups: Named[],
): Cells {
  const position = positionOf(device);
  const channel = markedChannel(device.channels);
  const rootZone = device.channels.find((each) => each.quantity === 'root_zone' && each !== channel);
  const tank = tankOf(device.channels);
  return {
    Name: device.name,
    'External id': device.external_id,
    Position: position && formatPosition(position),
    Site: site,
    Template: template?.name,
    Groups: listCell(groups.map(({ name }) => name).sort()),
    Tags: listCell(device.tags),
    Type: DEVICE_TYPES[device.type].label,
    'Reporting interval': formatInterval(device.expected_interval_s),
    'Low mark': channel?.low_mark?.toString(),
    'High mark': channel?.high_mark?.toString(),
    'Root zone refill': rootZone?.low_mark?.toString(),
    'Root zone full': rootZone?.high_mark?.toString(),
    'Tank reads when empty': tank?.empty.toString(),
    'Tank reads when full': tank?.full.toString(),
    'Tank capacity': tank?.capacity_l?.toString(),
  };
}

function listsOtherChannels({ entry: { channels }, before }: Draft): boolean {
  if (!channels || !before) return false;
  const differs = (listed: object, stored: ChannelSpec | undefined): boolean =>
    Object.entries(listed).some(([field, value]) => !isEqual(value, stored?.[field as keyof ChannelSpec]));
  return (
    channels.length !== before.channels.length || channels.some((listed, at) => differs(listed, before.channels[at]))
  );
}

function noteOn(rows: Draft[], text: string): string[] {
  if (rows.length === 0) return [];
  const first = `row ${rows[0].entry.row}`;
  return [`${text}: ${rows.length === 1 ? first : `${countOf(rows.length, 'row')}, starting with ${first}`}.`];
}

/** Takes back the external ids that would be held twice, and gives the rows that this befell. */
function withdrawTakenIds(drafts: Draft[], existing: DeviceProfile[]): Draft[] {
  const changes = drafts
    .map((draft) => ({ draft, from: draft.before?.external_id ?? null, to: draft.fields.external_id }))
    .filter(({ from, to }) => from !== to);
  const refused = refusedIdChanges(
    existing.map((device) => device.external_id),
    changes,
  );
  for (const { draft, from } of refused) draft.fields.external_id = from;
  return refused.map(({ draft }) => draft);
}

/** Which device each row is, and what it will be like afterwards. */
export async function deviceRows(
  db: Db,
  job: ImportJob,
  { sites, groups, templates, newId }: Choices,
): Promise<{ rows: DeviceRow[]; notes: string[] } & Pick<Plan, 'skipped' | 'matching'>> {
  const { file } = job;
  const stored = await devicesIn(db, ownScope(job.scope.org_id))
    .select(PROFILE_COLUMNS)
    .orderBy('archived')
    .orderBy('no')
    .execute();
  const existing = stored.map(toProfile);
  const homes = file.entries.map((entry) => sites.find(entry));
  const matching = matchEntries(
    {
      ...file,
      things: existing,
      ofEntry: (entry, index) => ({
        position: entry.position,
        site: homes[index]?.id,
        siteIsGuess: sites.isGuessed(entry),
        template: templates.named(entry.template)?.id,
      }),
      ofThing: (device) => ({
        position: positionOf(device),
        site: device.site_id,
        template: device.template_id ?? undefined,
      }),
      siteNameOf: (device) => sites.nameOf(device.site_id),
    },
    job.options,
  );

  const templatesById = new Map<string | null, Template>(job.templates.map((template) => [template.id, template]));
  const skipped: Skipped[] = [];
  const drafts = keepUsable(file.entries, skipped, (entry, index): Draft => {
    const before = matching.thingOf(index);
    const id = before?.id ?? newId();
    const emptied = (field: Field): boolean => isEmptied(file, entry, before, field);
    const presentTemplate = before && templatesById.get(before.template_id);
    const template = before
      ? templates.templateAfter(entry, entry.template || !emptied('template') ? presentTemplate : undefined)
      : templates.templateOf(entry);
    const gained = before && template !== presentTemplate ? changesForTemplate(before, template).channels : undefined;
    const marked = withRowMarks(gained ?? before?.channels ?? entry.channels ?? template?.channels ?? [], entry);
    const site = sites.settle(entry, homes[index], before?.site_id, template?.use);
    const noPosition = emptied('lat') ? null : undefined;
    const fields = {
      name: nameFor(entry, before),
      site_id: site.id,
      external_id: externalIdFor(file, entry, before),
      lat: entry.position?.lat ?? noPosition,
      lon: entry.position?.lon ?? noPosition,
      type: entry.type ?? (before || template || !entry.template ? undefined : deviceTypeIn(entry.template)),
      tags: entry.tags ?? (emptied('tags') ? [] : undefined),
      expected_interval_s: entry.expected_interval_s,
    };
    const listed = groups.named(entry.groups ?? [], id);
    const memberOf = !before || emptied('groups') ? listed : unionBy(groups.groupsOf(id), listed, (group) => group.id);
    const takesTemplate = template !== presentTemplate;
    return { entry, id, before, fields, site: site.name, template, takesTemplate, marked, groups: memberOf };
  });
  const withoutId = withdrawTakenIds(drafts, existing);

  const rows = drafts.map((draft): DeviceRow => {
    const { before, fields } = draft;
    const changes =
      before &&
      changedCells(
        cellsOf(
          before,
          sites.nameOf(before.site_id),
          templatesById.get(before.template_id),
          groups.groupsOf(before.id),
        ),
        cellsOf(applyChanges(before, { ...fields, channels: draft.marked }), draft.site, draft.template, draft.groups),
      );
    return Object.assign(draft, outcomeOf(changes), { archived: before?.archived || undefined });
  });
  const notes = [
    ...noteOn(withoutId, 'An external id that another device has was left out'),
    ...noteOn(
      rows.filter(({ archived }) => archived),
      'A device that is archived stays so, and takes no readings',
    ),
    ...noteOn(
      rows.filter(({ before, takesTemplate }) => before && takesTemplate),
      'A device with another template gains its channels and rules, and keeps those that it has',
    ),
    ...noteOn(
      rows.filter(listsOtherChannels),
      "Channels are changed in a device's editor, so this cell was passed over",
    ),
  ];
  return { rows, skipped, matching, notes };
}
