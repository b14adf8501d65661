import type { z } from 'zod';
import { HttpError } from './errors.js';

const MAX_DETAIL_COUNT = 10;

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'too_big' && Array.isArray(issue.input)) {
    return `length is ${issue.input.length}; the maximum is ${issue.maximum}`;
  }
  return undefined;
}

/** Parses client input, or throws a 400 `invalid_request` that names the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;

  const details = result.error.issues
    .slice(0, MAX_DETAIL_COUNT)
    .map((issue) => ({ path: issue.path.join('.') || inputName, message: issue.message }));
  const message = details.map((detail) => `${detail.path}: ${detail.message}`).join('; ');
  throw new HttpError(400, 'invalid_request', message, details);
}
