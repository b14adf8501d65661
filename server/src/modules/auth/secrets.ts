import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Config } from '../../config.js';

const TOKEN_BYTE_COUNT = 32;

type KeyPurpose =
  | 'access-token'
  | 'refresh-token'
  | 'refresh-rotation'
  | 'reset-code'
  | 'browser-state'
  | 'provider-grant';

/** A 256-bit key for one purpose, so that a value made for one is invalid for all others. */
export function deriveKey(config: Config, purpose: KeyPurpose): Buffer {
  return createHmac('sha256', config.jwtSecret).update(purpose).digest();
}

export function signText(config: Config, purpose: KeyPurpose, text: string): string {
  return createHmac('sha256', deriveKey(config, purpose)).update(text).digest('base64url');
}

export function createRandomToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
