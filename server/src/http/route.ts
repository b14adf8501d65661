import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { RateLimit } from '../rate-limiter.js';

/**
 * - `public`: needs no token.
 * - `user`: any signed-in user; the handler reads shared data or the caller's own.
 * - `owner`: the request names one user's resource; the handler answers 404 to everyone else.
 */
type AccessPolicy = 'public' | 'user' | 'owner';

/** A JSON schema; or the handler returns a page (`html`) or a URL (`redirect`); or 204. */
type ResponseKind = z.ZodType | 'html' | 'redirect' | undefined;

/** A JSON schema, or `binary` for raw bytes of any content type. */
type BodyKind = z.ZodType | 'binary' | undefined;

type ParameterSchema = z.ZodObject | undefined;

type Parsed<Kind> = Kind extends z.ZodType
  ? z.output<Kind>
  : Kind extends 'binary'
    ? Buffer
    : undefined;

/** A JSON result that is too large to build in memory can be a stream of its text. */
type Result<Kind> = Kind extends z.ZodType
  ? z.input<Kind> | Readable
  : Kind extends string
    ? string
    : void;

interface RouteRequest<UserId = unknown, Params = unknown, Query = unknown, Body = unknown> {
  userId: UserId;
  params: Params;
  query: Query;
  body: Body;
  /** Rate limit key of the client's network address. */
  clientAddress: string;
  /** PUBLIC_URL, or else the origin that the client called. No trailing slash. */
  baseUrl: string;
}

interface RouteOptions<Access, Params, Query, Body, Response> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/runs/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The body is an HTML form instead of JSON. */
  isFormEncoded?: boolean;
  response?: Response;
  /** Replaces the default of 200, 204 without a response, or 303 for a redirect. */
  status?: number;
  /** Replaces DEFAULT_MAX_BODY_BYTES. */
  maxBodyBytes?: number;
  /** Replaces the default limit. Counted per user, or per address on a public route. */
  rateLimit?: RateLimit;
  /** Set on a successful response. */
  headers?: Record<string, string>;
}

export interface Route extends RouteOptions<
  AccessPolicy,
  ParameterSchema,
  ParameterSchema,
  BodyKind,
  ResponseKind
> {
  handler(request: RouteRequest, dependencies: Dependencies): unknown;
}

/** Declares a route once, for both the Express router and the OpenAPI document. */
export function defineRoute<
  Access extends AccessPolicy,
  Params extends ParameterSchema = undefined,
  Query extends ParameterSchema = undefined,
  Body extends BodyKind = undefined,
  Response extends ResponseKind = undefined,
>(
  route: RouteOptions<Access, Params, Query, Body, Response> & {
    handler(
      request: RouteRequest<
        Access extends 'public' ? undefined : string,
        Parsed<Params>,
        Parsed<Query>,
        Parsed<Body>
      >,
      dependencies: Dependencies,
    ): NoInfer<Result<Response> | Promise<Result<Response>>>;
  },
): Route {
  return route;
}

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

const USER_RATE_LIMIT: RateLimit = { name: 'requests', maxCount: 600, windowSec: 60 };

// At a start line, thousands of phones share one carrier address.
const ADDRESS_RATE_LIMIT: RateLimit = { name: 'public requests', maxCount: 20_000, windowSec: 60 };

export function getMaxBodyBytes(route: Route): number {
  return route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
}

export function getRateLimit(route: Route): RateLimit {
  return route.rateLimit ?? (route.access === 'public' ? ADDRESS_RATE_LIMIT : USER_RATE_LIMIT);
}

export function getSuccessStatus(route: Route): number {
  if (route.status) return route.status;
  if (route.response === 'redirect') return 303;
  return route.response ? 200 : 204;
}
