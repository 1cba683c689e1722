import * as z from 'zod';

import { defineCall } from '../call';
import { idField, idListField, pageOf, pageQuery, textField } from '../fields';
import { patchOf } from '../patches';
import { activitySchema, areaSchema, projectSchema, siteSchema } from './schemas';

const siteFields = siteSchema.omit({ org_id: true, shared_by: true }).partial();

export const createSite = defineCall({
  method: 'POST',
  path: '/sites',
  summary: 'Create a site. Without a time zone, it takes that of its position',
  access: 'admin',
  body: siteFields.required({ name: true, lat: true, lon: true }),
  response: siteSchema,
});

export const listSites = defineCall({
  method: 'GET',
  path: '/sites',
  summary: 'List sites by name, shared ones too',
  access: 'viewer',
  query: pageQuery.extend({ q: textField(120).optional(), project_id: idField.optional() }),
  response: pageOf(siteSchema),
});

export const getSite = defineCall({
  method: 'GET',
  path: '/sites/:id',
  summary: 'Read a site',
  access: 'viewer',
  response: siteSchema,
});

export const updateSite = defineCall({
  method: 'PATCH',
  path: '/sites/:id',
  summary: 'Change a site. A time zone that came from its position follows it',
  access: 'admin',
  body: siteFields.omit({ id: true }),
  response: siteSchema,
});

export const deleteSite = defineCall({
  method: 'DELETE',
  path: '/sites/:id',
  summary:
    'Delete a site with its areas and shares. If it has devices, name a site to move them to, with its layers and its place in groups',
  access: 'admin',
  query: z.object({ move_devices_to: idField.optional() }),
});

export const listActivity = defineCall({
  method: 'GET',
  path: '/sites/:id/activity',
  summary: 'List who changed what at a site, and the status changes of its devices, newest first',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(activitySchema),
  topics: ['activity'],
});

const areaFields = areaSchema.omit({ hectares: true }).partial();

export const createArea = defineCall({
  method: 'POST',
  path: '/areas',
  summary: 'Create an area from a GeoJSON geometry or a circle',
  access: 'admin',
  body: areaFields.required({ site_id: true, name: true }),
  response: areaSchema,
});

export const listAreas = defineCall({
  method: 'GET',
  path: '/areas',
  summary: 'List areas by name',
  access: 'viewer',
  query: pageQuery.extend({ site_id: idField.optional() }),
  response: pageOf(areaSchema),
});

export const getArea = defineCall({
  method: 'GET',
  path: '/areas/:id',
  summary: 'Read an area',
  access: 'viewer',
  response: areaSchema,
});

export const updateArea = defineCall({
  method: 'PATCH',
  path: '/areas/:id',
  summary: 'Change an area. A circle or a geometry replaces its shape',
  access: 'admin',
  body: areaFields.omit({ id: true }),
  response: areaSchema,
});

export const deleteArea = defineCall({
  method: 'DELETE',
  path: '/areas/:id',
  summary: 'Delete an area. Its devices stay where they are',
  access: 'admin',
});

export const createProject = defineCall({
  method: 'POST',
  path: '/projects',
  summary: 'Create a project, and move the named sites into it',
  access: 'admin',
  body: projectSchema.omit({ org_id: true }).extend({ site_ids: idListField }).partial({ id: true, site_ids: true }),
  response: projectSchema,
});

export const listProjects = defineCall({
  method: 'GET',
  path: '/projects',
  summary: 'List projects by name',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(projectSchema),
});

export const getProject = defineCall({
  method: 'GET',
  path: '/projects/:id',
  summary: 'Read a project',
  access: 'viewer',
  response: projectSchema,
});

export const updateProject = defineCall({
  method: 'PATCH',
  path: '/projects/:id',
  summary: 'Rename a project, or change its list of sites',
  access: 'admin',
  body: patchOf(createProject.body.omit({ id: true })),
  response: projectSchema,
});

export const deleteProject = defineCall({
  method: 'DELETE',
  path: '/projects/:id',
  summary: 'Delete a project. Its sites stay, in no project',
  access: 'admin',
});
