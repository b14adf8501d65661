import { readFile } from 'node:fs/promises';
import type { z } from 'zod';
import { parseInput } from '../../http/validation.js';
import { getErrorMessage } from './error-message.js';

/** Strips a byte order mark, and throws on bytes that are not UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

/** Validates a value from a file, or throws an error that names its location and invalid field. */
export function parseFileValue<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  location: string,
): z.output<Schema> {
  try {
    return parseInput(schema, value, 'value');
  } catch (error) {
    throw new Error(`${location}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Reads and parses a text file. An error names the file. */
export async function readTextFile<Result>(
  filePath: string,
  parseText: (text: string) => Result,
): Promise<Result> {
  const bytes = await readFile(filePath);
  try {
    return parseText(decodeText(bytes));
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

export function readJsonFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  return readTextFile(filePath, (text) => parseInput(schema, JSON.parse(text), 'JSON'));
}
