import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import type { ServerModule } from '../modules/module.js';
import { errorBodySchema } from './errors.js';
import { getMaxBodyBytes, getRateLimit, getSuccessStatus, type Route } from './route.js';

function describeBody({ body, isFormEncoded }: Route): ZodOpenApiRequestBodyObject | undefined {
  if (!body) return undefined;
  if (body === 'binary') {
    const schema = { type: 'string', format: 'binary' } as const;
    return { required: true, content: { 'application/octet-stream': { schema } } };
  }
  const mediaType = isFormEncoded ? 'application/x-www-form-urlencoded' : 'application/json';
  return { required: true, content: { [mediaType]: { schema: body } } };
}

function describeResponse({ response }: Route): ZodOpenApiResponseObject {
  if (response === undefined) return { description: 'No content' };
  if (response === 'redirect') return { description: 'Redirect' };
  if (response === 'html') {
    return { description: 'Page', content: { 'text/html': { schema: { type: 'string' } } } };
  }
  return { description: 'Success', content: { 'application/json': { schema: response } } };
}

function describeOperation(route: Route, moduleName: string): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: [moduleName],
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    'x-access': route.access,
    'x-rate-limit': getRateLimit(route),
    'x-max-body-bytes': route.body && getMaxBodyBytes(route),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeBody(route),
    responses: {
      [getSuccessStatus(route)]: describeResponse(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}

function describePaths(modules: ServerModule[]): ZodOpenApiPathsObject {
  const paths: ZodOpenApiPathsObject = {};
  for (const { name, routes } of modules) {
    for (const route of routes) {
      const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
      paths[path] = { ...paths[path], [route.method]: describeOperation(route, name) };
    }
  }
  return paths;
}

function getSchemaId(schema: z.ZodType): string {
  const id = schema.meta()?.id;
  if (!id) throw new Error('Each schema in ServerModule.schemas needs .meta({ id })');
  return id;
}

export function createOpenApiDocument(modules: ServerModule[]): ReturnType<typeof createDocument> {
  const schemas = modules.flatMap((module) => module.schemas ?? []);
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Milecall API', version: '1.0.0' },
      paths: describePaths(modules),
      components: {
        schemas: Object.fromEntries(schemas.map((schema) => [getSchemaId(schema), schema])),
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    {
      // Open objects let an installed app accept fields that a later server adds, and give a
      // schema one component for both requests and responses.
      override: ({ jsonSchema }) => {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
}
