import { z } from 'zod';

/** Release builds on both platforms refuse plain HTTP. */
const apiUrlSchema = z.url({ protocol: /^https$/ }).regex(/^https:\/\/[^?#]+$/i);

/** Returns the server's address without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const { data: apiUrl } = apiUrlSchema.safeParse(value?.trim());
  if (apiUrl) return apiUrl.replace(/\/+$/, '');
  throw new Error(
    `EXPO_PUBLIC_API_URL is "${value ?? ''}"; it must be an https:// URL without a query`,
  );
}

/** Returns null when `value` is empty. The error omits `value`, which may be a secret token. */
export function parseMapboxToken(value: string | undefined): string | null {
  const token = value?.trim();
  if (!token) return null;
  if (token.startsWith('pk.')) return token;
  throw new Error('EXPO_PUBLIC_MAPBOX_TOKEN must be a public token, which starts with "pk."');
}
