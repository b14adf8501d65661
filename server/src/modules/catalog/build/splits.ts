import path from 'node:path';
import { findMinBy, getClamped, getMedian, listDifferences } from '../../courses/series.js';
import { parseCsv } from '../../courses/csv.js';
import { readTextFile } from '../../courses/data-files.js';
import type { CatalogEntry } from '../schemas.js';
import type { Geodata, RouteListing } from './geodata.js';

const PERCENTILES = [10, 25, 50, 75, 90];
const CHECKPOINT_SPACING_M = 5000;
const FINISH_TOLERANCE_M = 1;
/** A percentile's paces are the medians of the finishers within this many points of it. */
const COHORT_RADIUS_PCT = 2.5;

type SplitSummary = Omit<NonNullable<CatalogEntry['splits']>, 'source' | 'year'>;

function listIntervals(totals: number[]): number[] {
  return listDifferences([0, ...totals]);
}

function isIncreasing(totals: number[]): boolean {
  return listIntervals(totals).every((difference) => difference > 0);
}

function getMedianPaces(cohort: number[][], checkpointsM: number[]): number[] {
  const durationRows = cohort.map(listIntervals);
  return listIntervals(checkpointsM).map((lengthM, index) => {
    const durationSec = getMedian(durationRows.map((row) => getClamped(row, index)));
    return Math.round((durationSec / lengthM) * 1000);
  });
}

/** Each row holds a finisher's cumulative seconds; the header holds the checkpoints in meters. */
export function summarizeSplits(text: string, distanceM: number): SplitSummary {
  const [header = [], ...rows] = parseCsv(text).map((row) => row.map(Number));
  if (header.length === 0 || !isIncreasing(header)) {
    throw new Error('the header must list increasing checkpoint distances in meters');
  }
  const lastCheckpointM = getClamped(header, Infinity);
  if (Math.abs(lastCheckpointM - distanceM) > FINISH_TOLERANCE_M) {
    throw new Error(
      `the last checkpoint is at ${lastCheckpointM} m; the finish is at ${distanceM} m`,
    );
  }
  const isKeptColumn = (_: number, index: number): boolean =>
    index === header.length - 1 || getClamped(header, index) % CHECKPOINT_SPACING_M === 0;
  const checkpointsM = header.filter(isKeptColumn);
  const finishers = rows
    .map((row) => row.filter(isKeptColumn))
    .filter(isIncreasing)
    .sort((a, b) => getClamped(a, Infinity) - getClamped(b, Infinity));
  if (finishers.length === 0) throw new Error('no row has increasing seconds at every checkpoint');

  const getRank = (percentile: number): number => Math.floor((finishers.length * percentile) / 100);
  const percentiles = PERCENTILES.map((percentile) => {
    const cohort = finishers.slice(
      getRank(percentile - COHORT_RADIUS_PCT),
      getRank(percentile + COHORT_RADIUS_PCT) + 1,
    );
    return { percentile, pacesSecPerKm: getMedianPaces(cohort, checkpointsM) };
  });
  return { finisherCount: finishers.length, checkpointsM, percentiles };
}

/** Summarizes the race's newest results. */
export async function readSplits(
  geodata: Geodata,
  { raceSlug, distanceM }: RouteListing,
): Promise<CatalogEntry['splits']> {
  const listings = geodata.resultListings.filter(({ race }) => race === raceSlug);
  const listing = findMinBy(listings, ({ year }) => -year);
  if (!listing) return undefined;
  const filePath = path.join(geodata.directory, 'splits', listing.file);
  return {
    source: listing.source,
    year: listing.year,
    ...(await readTextFile(filePath, (text) => summarizeSplits(text, distanceM))),
  };
}
