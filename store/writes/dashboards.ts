import type { BodyInputOf, BodyOf } from '@/domain/call';
import {
  createDashboard,
  createGraph,
  deleteDashboard,
  deleteGraph,
  updateDashboard,
  updateGraph,
} from '@/domain/dashboards/calls';
import type { Dashboard, SavedGraph, ViewKind } from '@/domain/dashboards/schemas';
import { changeWidgets } from '@/domain/dashboards/widgetChanges';
import type { Annotation } from '@/domain/graphs/annotations';
import { createAnnotation, deleteAnnotation, updateAnnotation } from '@/domain/graphs/calls';
import { changesBetween } from '@/domain/patches';

import type { ListedEdit } from '../queue/edits';
import { submitChange, submitNew, submitRemoval } from '../queue/listed';
import { submit } from '../queue/sender';
import { newId } from './ids';

export async function addDashboard(fields: Pick<Dashboard, 'name' | 'visibility'>): Promise<string> {
  const id = newId();
  await submitNew(createDashboard, { ...fields, id, widgets: [] }, `Create dashboard ${fields.name}`);
  return id;
}

export async function changeDashboard(
  { id, name, widgets }: Dashboard,
  body: Omit<BodyOf<typeof updateDashboard>, 'widgets'>,
): Promise<void> {
  const patch = { name: body.name, visibility: body.visibility, widgets: changeWidgets(widgets, body) };
  const edit: ListedEdit<Dashboard> = { kind: createDashboard.path, id, patch };
  await submit(updateDashboard, { params: { id }, body }, { label: `Change dashboard ${name}`, edits: [edit] });
}

/** Makes a new graph, or sends how the fields differ from the `original` that the form showed. */
export async function saveGraph(
  fields: Omit<SavedGraph, 'id' | 'org_id' | 'owner_id'>,
  original: Partial<SavedGraph> = {},
): Promise<string> {
  const id = original.id ?? newId();
  const label = `Save graph ${fields.name}`;
  if (original.id) await submitChange(updateGraph, id, changesBetween(original, fields), label);
  else await submitNew(createGraph, { ...fields, id }, label);
  return id;
}

export async function removeView(kind: ViewKind, { id, name }: Pick<Dashboard, 'id' | 'name'>): Promise<void> {
  await submitRemoval(kind === 'graph' ? deleteGraph : deleteDashboard, id, `Delete ${kind} ${name}`);
}

const EVENT_PLACE = ['scope', 'scope_id'] as const;

export async function saveEvent(
  fields: Required<BodyInputOf<typeof updateAnnotation>>,
  original?: Annotation,
): Promise<void> {
  const label = `Save ${fields.category} event`;
  if (original)
    await submitChange(updateAnnotation, original.id, changesBetween(original, fields, [EVENT_PLACE]), label);
  else await submitNew(createAnnotation, { ...fields, id: newId() }, label);
}

export async function removeEvent({ id, category }: Annotation): Promise<void> {
  await submitRemoval(deleteAnnotation, id, `Delete ${category} event`);
}
