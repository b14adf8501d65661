import { randomUUID } from 'node:crypto';

import { createClient, type Client } from '../../api/client';
import { signUp } from '../../api/sdk.gen';
import type { SignUpRequest } from '../../api/types.gen';

export const API_URL = process.env.E2E_API_URL;

export interface Account extends SignUpRequest {
  /** Options that make a generated API call as this user. */
  apiOptions: { client: Client; throwOnError: true };
}

/** Each test has accounts of its own, so tests can share one database. */
export function buildSignUpRequest(fields: Partial<SignUpRequest> = {}): SignUpRequest {
  return {
    displayName: 'Runner',
    email: `runner-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
    units: 'km',
    ...fields,
  };
}

export function getApiOptions(accessToken?: string): Account['apiOptions'] {
  return { client: createClient({ baseUrl: API_URL, auth: accessToken }), throwOnError: true };
}

export async function createAccount(fields?: Partial<SignUpRequest>): Promise<Account> {
  const body = buildSignUpRequest(fields);
  const { data: session } = await signUp({ ...getApiOptions(), body });
  return { ...body, apiOptions: getApiOptions(session.accessToken) };
}
