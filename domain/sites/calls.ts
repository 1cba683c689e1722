import { defineCall } from '../call';
import { siteSchema } from './schemas';

export const createSite = defineCall({
  method: 'POST',
  path: '/sites',
  summary: 'Create a site',
  access: 'admin',
  body: siteSchema.omit({ org_id: true, shared_by: true }).partial().required({ name: true, lat: true, lon: true }),
  response: siteSchema,
});
