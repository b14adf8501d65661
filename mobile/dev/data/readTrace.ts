import { type LocationSample, sortSamples } from '../../engine/tracking';
import { createRowError, readNumber, readTable } from './readTable';

const REQUIRED_COLUMNS = ['timestampMs', 'latitude', 'longitude'];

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
  return sortSamples(rows);
}

function findColumnIndex(header: string[], name: string): number {
  return header.findIndex(
    (cell) => cell.replace(/[^a-z]/gi, '').toLowerCase() === name.toLowerCase(),
  );
}
