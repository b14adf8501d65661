import { randomInt } from 'node:crypto';

/** Crockford's base 32, which omits I, L, O and U. Ten characters hold 50 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;
const GROUP_LENGTH = 5;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);
const SEPARATORS = /[\s\p{Dash}\p{Cf}]/gu;

export function generateShareCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns the canonical form of a typed code, or null when `text` cannot be a code. */
export function parseShareCode(text: string): string | null {
  const code = text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/[IL]/g, '1')
    .replaceAll('O', '0');
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatShareCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}
