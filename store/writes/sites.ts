import type { BodyInputOf } from '@/domain/call';
import { changeList, isListChange, type ListChange } from '@/domain/patches';
import * as calls from '@/domain/sites/calls';
import { completeSite } from '@/domain/sites/defaults';
import { shapeOf } from '@/domain/sites/geometry';
import type { Area, Project, Site } from '@/domain/sites/schemas';

import { replica, type Edit } from '../estate/replica';
import { rollups } from '../estate/rollups';
import { store } from '../index';
import { deviceTimeZone } from '../platform/timeZone';
import { submit } from '../queue/sender';
import { newId } from './ids';

/** The ids of something that is about to be made in the active organisation. */
export function newIdentity(): { id: string; org_id: string } {
  return { id: newId(), org_id: store.getState().session.orgId ?? '' };
}

/** Like the other `add` functions, it gives the new id, which can be used before the server has answered. */
export async function addSite(fields: BodyInputOf<typeof calls.createSite>): Promise<string> {
  // Only the server has the zones' boundaries. Until it answers, the phone's own zone is the likeliest.
  const timezone = fields.timezone ?? deviceTimeZone();
  const site = { ...completeSite({ ...fields, timezone, ...newIdentity() }), shared_by: null };
  await submit(
    calls.createSite,
    { body: { ...fields, id: site.id } },
    { label: `Add ${site.name}`, edits: [{ kind: 'sites', id: site.id, create: site }] },
  );
  return site.id;
}

export async function changeSite({ id, name }: Site, body: BodyInputOf<typeof calls.updateSite>): Promise<void> {
  await submit(
    calls.updateSite,
    { params: { id }, body },
    { label: `Edit ${name}`, edits: [{ kind: 'sites', id, patch: body }] },
  );
}

/** The queue is kept in small storage, so a larger move shows once the server has made it. */
const MOST_SIDE_EDITS = 2000;

export async function removeSite({ id, name }: Site, moveDevicesTo?: string): Promise<void> {
  const moves = moveDevicesTo
    ? rollups
        .site(id)
        .devices.map((device): Edit => ({ kind: 'devices', id: device.id, patch: { site_id: moveDevicesTo } }))
    : [];
  const areas = rollups.areasAt(id).map((area): Edit => ({ kind: 'areas', id: area.id, remove: true }));
  await submit(
    calls.deleteSite,
    { params: { id }, query: { move_devices_to: moveDevicesTo } },
    {
      label: `Delete ${name}`,
      edits: [...moves.concat(areas).slice(0, MOST_SIDE_EDITS), { kind: 'sites', id, remove: true }],
    },
  );
}

/** Give it a `geometry` or a `circle`. */
export async function addArea(fields: BodyInputOf<typeof calls.createArea>): Promise<string> {
  const id = newId();
  const shape = shapeOf(fields);
  const edits: Edit[] | undefined = shape && [
    { kind: 'areas', id, create: { purpose: '', external_id: null, ...fields, ...shape, id } },
  ];
  await submit(calls.createArea, { body: { ...fields, id } }, { label: `Add ${fields.name}`, edits });
  return id;
}

export async function changeArea({ id, name }: Area, body: BodyInputOf<typeof calls.updateArea>): Promise<void> {
  await submit(
    calls.updateArea,
    { params: { id }, body },
    { label: `Edit ${name}`, edits: [{ kind: 'areas', id, patch: { ...body, ...shapeOf(body) } }] },
  );
}

export async function removeArea({ id, name }: Area): Promise<void> {
  await submit(
    calls.deleteArea,
    { params: { id } },
    { label: `Delete ${name}`, edits: [{ kind: 'areas', id, remove: true }] },
  );
}

function projectMoves(projectId: string, given: string[] | ListChange = {}): Edit[] {
  const sites = [...replica.maps.sites.values()];
  const present = sites.filter((site) => site.project_id === projectId).map(({ id }) => id);
  const wanted = new Set(isListChange(given) ? changeList(present, given) : given);
  return sites
    .filter((site) => wanted.has(site.id) !== (site.project_id === projectId))
    .slice(0, MOST_SIDE_EDITS)
    .map(({ id }) => ({ kind: 'sites', id, patch: { project_id: wanted.has(id) ? projectId : null } }));
}

export async function addProject(fields: BodyInputOf<typeof calls.createProject>): Promise<string> {
  const project = { name: fields.name, ...newIdentity() };
  const { id } = project;
  await submit(
    calls.createProject,
    { body: { ...fields, id } },
    {
      label: `Add ${project.name}`,
      edits: [{ kind: 'projects', id, create: project }, ...projectMoves(id, fields.site_ids)],
    },
  );
  return id;
}

export async function changeProject(
  { id, name }: Project,
  body: BodyInputOf<typeof calls.updateProject>,
): Promise<void> {
  const edits: Edit[] = [
    { kind: 'projects', id, patch: { name: body.name ?? name } },
    ...projectMoves(id, body.site_ids),
  ];
  await submit(calls.updateProject, { params: { id }, body }, { label: `Edit ${name}`, edits });
}

export async function removeProject({ id, name }: Project): Promise<void> {
  await submit(
    calls.deleteProject,
    { params: { id } },
    { label: `Delete ${name}`, edits: [...projectMoves(id, []), { kind: 'projects', id, remove: true }] },
  );
}
