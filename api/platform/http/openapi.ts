import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

import { isRole } from '@/domain/accounts/roles';
import type { Call } from '@/domain/call';
import { errorBodySchema } from '@/domain/fields';

function contentOf(schema: z.ZodType | 'file'): NonNullable<ZodOpenApiOperationObject['requestBody']>['content'] {
  return schema === 'file' ? { 'application/octet-stream': {} } : { 'application/json': { schema } };
}

function operationOf(call: Call): ZodOpenApiOperationObject {
  const pathNames = [...call.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  const signedIn = call.access === 'user' || isRole(call.access);
  return {
    summary: call.summary,
    description: `Access: ${call.access}`,
    tags: [call.path.split('/')[1]],
    security: call.access === 'public' ? [] : [{ bearer: [] }],
    requestParams: {
      path: z.object(Object.fromEntries(pathNames)),
      ...(call.query && { query: call.query }),
      header: z.object({
        ...(isRole(call.access) && { 'X-Org-Id': z.string() }),
        ...(signedIn && call.method !== 'GET' && { 'Idempotency-Key': z.string().optional() }),
      }),
    },
    requestBody: call.body && { content: contentOf(call.body) },
    responses: {
      ...(call.response
        ? { 200: { description: 'Done', content: contentOf(call.response) } }
        : { 204: { description: 'Done' } }),
      default: { description: 'Refused or failed', content: contentOf(errorBodySchema) },
    },
  };
}

export function openApiDocument(calls: Call[], version: string): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const call of calls) {
    const path = call.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [call.method.toLowerCase()]: operationOf(call) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Lapwing', version },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
