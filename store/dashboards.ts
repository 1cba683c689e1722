import type { BodyInputOf } from '@/domain/call';
import {
  createDashboard,
  createGraph,
  deleteDashboard,
  deleteGraph,
  updateDashboard,
  updateGraph,
} from '@/domain/dashboards/calls';
import type { Dashboard, ViewKind } from '@/domain/dashboards/schemas';
import type { Annotation } from '@/domain/graphs/annotations';
import { createAnnotation, deleteAnnotation, updateAnnotation } from '@/domain/graphs/calls';

import { newId } from './ids';
import { submit } from './queue/sender';

export async function addDashboard(fields: Pick<Dashboard, 'name' | 'visibility'>): Promise<string> {
  const id = newId();
  await submit(createDashboard, { body: { ...fields, id, widgets: [] } }, { label: `Create dashboard ${fields.name}` });
  return id;
}

export async function changeDashboard(
  { id, name }: Dashboard,
  body: BodyInputOf<typeof updateDashboard>,
): Promise<void> {
  await submit(updateDashboard, { params: { id }, body }, { label: `Change dashboard ${name}` });
}

/** Without an id, makes a new graph. */
export async function saveGraph(body: Required<BodyInputOf<typeof updateGraph>>, existingId?: string): Promise<string> {
  const id = existingId ?? newId();
  const label = `Save graph ${body.name}`;
  if (existingId) await submit(updateGraph, { params: { id }, body }, { label });
  else await submit(createGraph, { body: { ...body, id } }, { label });
  return id;
}

export async function removeView(kind: ViewKind, { id, name }: Pick<Dashboard, 'id' | 'name'>): Promise<void> {
  await submit(
    kind === 'graph' ? deleteGraph : deleteDashboard,
    { params: { id } },
    { label: `Delete ${kind} ${name}` },
  );
}

export async function saveEvent(body: Required<BodyInputOf<typeof updateAnnotation>>, id?: string): Promise<void> {
  const label = `Save ${body.category} event`;
  if (id) await submit(updateAnnotation, { params: { id }, body }, { label });
  else await submit(createAnnotation, { body: { ...body, id: newId() } }, { label });
}

export async function removeEvent({ id, category }: Annotation): Promise<void> {
  await submit(deleteAnnotation, { params: { id } }, { label: `Delete ${category} event` });
}
