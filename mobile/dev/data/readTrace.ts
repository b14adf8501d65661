import { type LocationSample, sortSamples } from '../../engine/tracking';
import { isValidPosition } from '../../lib/geo';
import { createRowError, readNumber, readTable } from './readTable';

const REQUIRED_COLUMNS = ['timestampMs', 'latitude', 'longitude'];
const MIN_MEAN_INTERVAL_MS = 40;
const MAX_TIMESTAMP_MS = Date.UTC(2200, 0);

/** A row without a position has NaN coordinates, which the engine discards. */
export interface TraceRow extends LocationSample {
  heartRateBpm: number | null;
}

/** Reads a GPS recording, in time order. */
export function readTrace(path: string): TraceRow[] {
  const table = readTable(path, {
    description: REQUIRED_COLUMNS.join(', '),
    isHeader: (cells) => REQUIRED_COLUMNS.every((name) => findColumnIndex(cells, name) >= 0),
  });
  const columnIndexes = [...REQUIRED_COLUMNS, 'accuracyM', 'heartRateBpm', 'speedMps'].map((name) =>
    findColumnIndex(table.header, name),
  );
  const rows = table.rows.map((row) => {
    const [timestampMs, lat, lon, accuracyM = null, heartRateBpm = null, speedMps = null] =
      columnIndexes.map((index) => readNumber(table, row, index));
    if (timestampMs == null) throw createRowError(table, row, 'timestampMs is empty');
    return { timestampMs, lat: lat ?? NaN, lon: lon ?? NaN, accuracyM, heartRateBpm, speedMps };
  });
  const sorted = sortSamples(rows);
  assertRecording(path, sorted);
  return sorted;
}

/** Catches files that parse, but of which the engine would silently discard nearly every row. */
function assertRecording(path: string, rows: readonly TraceRow[]): void {
  if (!rows.some(isValidPosition)) {
    throw new Error(`${path}: no row has a latitude and longitude in decimal degrees`);
  }
  const lastMs = rows.at(-1)!.timestampMs;
  const meanIntervalMs = (lastMs - rows[0]!.timestampMs) / (rows.length - 1);
  if (meanIntervalMs < MIN_MEAN_INTERVAL_MS || lastMs > MAX_TIMESTAMP_MS) {
    throw new Error(
      `${path}: timestampMs reaches ${lastMs} in steps of ${Math.round(meanIntervalMs)}; expected milliseconds`,
    );
  }
}

function findColumnIndex(header: string[], name: string): number {
  return header.findIndex(
    (cell) => cell.replace(/[^a-z]/gi, '').toLowerCase() === name.toLowerCase(),
  );
}
