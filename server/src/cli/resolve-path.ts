import { resolve } from 'node:path';

/** npm runs a script in its package directory and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
