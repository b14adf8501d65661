import { readFileSync } from 'node:fs';
import { ROUTE_FILE, type PopulatedUser } from '../support/populated-user.js';

interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  default?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  items?: Schema;
  minimum?: number;
}

interface OperationObject {
  operationId: string;
  'x-access': string;
  'x-max-body-bytes'?: number;
  parameters?: { in: string; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
}

type Values = Record<string, unknown>;

export interface ApiRequest {
  path: Values;
  query: Values;
  body?: unknown;
}

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => {
    const [mediaType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    return {
      operationId: operation.operationId,
      method: method.toUpperCase(),
      path,
      access: operation['x-access'],
      maxBodyBytes: operation['x-max-body-bytes'],
      parameters: operation.parameters ?? [],
      mediaType,
      bodySchema: content?.schema,
    };
  }),
);

export type Operation = (typeof operations)[number];

/** Values by field name: the user's resources, and formats that a schema does not describe. */
function getNamedValues(target: PopulatedUser): Values {
  return {
    id: target.runId,
    raceId: target.raceId,
    draftId: target.draftId,
    code: target.shareCode,
    supporterId: target.supporter.id,
    messageIds: [target.messageId],
    email: target.user.email,
    key: 'pace',
    cursor: `2099-01-01T00:00:00Z_${target.runId}`,
    codeChallenge: 'a'.repeat(43),
  };
}

function buildString({ format }: Schema) {
  if (format === 'date-time') return new Date().toISOString();
  if (format === 'date') return '2030-05-01';
  return format === 'binary' ? ROUTE_FILE : 'Example';
}

function buildValue(schema: Schema, namedValues: Values): unknown {
  const referenced =
    schema.$ref && document.components.schemas[String(schema.$ref.split('/').at(-1))];
  const resolved = referenced || (schema.anyOf ?? schema.oneOf)?.[0];
  if (resolved) return buildValue(resolved, namedValues);
  if (schema.properties) return buildFields(Object.entries(schema.properties), namedValues);
  if (schema.items) return [buildValue(schema.items, namedValues)];

  const literal = schema.const ?? schema.default ?? schema.enum?.[0];
  if (literal !== undefined) return literal;
  const [type] = [schema.type].flat();
  if (type === 'string') return buildString(schema);
  return type === 'boolean' ? true : Math.max(schema.minimum ?? 1, 1);
}

function buildFields(fields: [string, Schema][], namedValues: Values) {
  return Object.fromEntries(
    fields.map(([name, schema]) => [name, namedValues[name] ?? buildValue(schema, namedValues)]),
  );
}

/** A valid request, with every optional field, that names the resources of `target`. */
export function buildRequest(operation: Operation, target: PopulatedUser): ApiRequest {
  const namedValues = getNamedValues(target);
  function buildParameters(location: string) {
    const parameters = operation.parameters.filter((parameter) => parameter.in === location);
    return buildFields(
      parameters.map(({ name, schema }) => [name, schema]),
      namedValues,
    );
  }
  const body = operation.bodySchema && buildValue(operation.bodySchema, namedValues);
  return { path: buildParameters('path'), query: buildParameters('query'), body };
}

function toText(value: unknown) {
  return typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? '');
}

function encodeForm(values: unknown) {
  return new URLSearchParams(
    Object.entries(values ?? {}).map(([name, value]) => [name, toText(value)]),
  );
}

function encodeBody({ mediaType }: Operation, body: unknown) {
  if (mediaType === 'application/json') return JSON.stringify(body);
  if (mediaType === 'application/x-www-form-urlencoded') return encodeForm(body);
  return mediaType && toText(body);
}

export async function sendRequest(
  serverUrl: string,
  operation: Operation,
  request: ApiRequest,
  accessToken?: string,
) {
  const path = operation.path.replaceAll(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(toText(request.path[name])),
  );
  const response = await fetch(`${serverUrl}${path}?${encodeForm(request.query)}`, {
    method: operation.method,
    redirect: 'manual',
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(operation.mediaType && { 'Content-Type': operation.mediaType }),
    },
    body: encodeBody(operation, request.body),
  });
  return { status: response.status, text: await response.text() };
}
