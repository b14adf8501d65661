import FitParser, { type ParsedFit } from 'fit-file-parser';
import type { LatLon } from '../../../http/fields.js';
import { RouteFileError } from '../route-file-error.js';
import type { RouteFileContent } from './types.js';

async function parseFit(bytes: Uint8Array): Promise<ParsedFit> {
  try {
    return await new FitParser({ force: false }).parseAsync(Buffer.from(bytes));
  } catch (error) {
    throw new RouteFileError('This FIT file is truncated or damaged. Export it again.', {
      cause: error,
    });
  }
}

/** A watch also writes messages while it has no GPS fix. */
function filterPositioned<Message extends { position_lat?: number; position_long?: number }>(
  messages: Message[] = [],
): (LatLon & { message: Message })[] {
  return messages.flatMap((message) => {
    const { position_lat: lat, position_long: lon } = message;
    return lat === undefined || lon === undefined ? [] : [{ lat, lon, message }];
  });
}

export async function readFit(bytes: Uint8Array): Promise<RouteFileContent> {
  const fit = await parseFit(bytes);
  const positions = filterPositioned(fit.records).map(({ lat, lon, message }) => ({
    lat,
    lon,
    elevation: message.enhanced_altitude ?? message.altitude ?? null,
  }));
  const waypoints = filterPositioned(fit.course_points).map(({ lat, lon, message }) => ({
    lat,
    lon,
    name: message.name ?? '',
    description: '',
    symbol: String(message.type ?? ''),
  }));
  return { lines: [{ name: fit.course?.name ?? '', positions }], waypoints };
}
