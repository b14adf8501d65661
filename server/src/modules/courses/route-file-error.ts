/** A route file that cannot be imported. The message is written for the runner who chose it. */
export class RouteFileError extends Error {}

export const MAX_ROUTE_FILE_BYTES = 25 * 1024 * 1024;

export function assertRouteFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ROUTE_FILE_BYTES) {
    throw new RouteFileError('This file is larger than 25 MB, the limit for a route file.');
  }
}
