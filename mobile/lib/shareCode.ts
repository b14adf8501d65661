const GROUP_LENGTH = 5;
/** Ten characters of Crockford's base 32. */
const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{10}$/;
/** Matches both milecall://live/CODE and the server's /live/CODE address. */
const LINK_PATTERN = /\/live\/([\w-]+)/i;
/** Spaces, dashes and the invisible characters that chat apps insert. */
const SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;

/** The code in a share link, as written. The link may stand within other text. */
export function findLinkedShareCode(text: string): string | undefined {
  return text.match(LINK_PATTERN)?.[1];
}

/** The canonical form of a typed code or a pasted link, or null when `text` holds no code. */
export function parseShareCode(text: string): string | null {
  const characters = (findLinkedShareCode(text) ?? text).normalize('NFKC').toUpperCase();
  const code = characters.replace(SEPARATORS, '').replace(/[IL]/g, '1').replace(/O/g, '0');
  return CODE_PATTERN.test(code) ? code : null;
}

/** "7KQ4M-X92TD". */
export function formatShareCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}
