import { findInterval } from '../../engine/course/lookup';
import type { RaceHistory } from '../../engine/pacing/slowdown';
import { interpolate } from '../../lib/math';
import { parseNumber, readNumber, readTable, type Table } from './readTable';

/** Other columns, such as a bib number, have a name and are ignored. */
const CHECKPOINT_PATTERN = /^\p{Nd}/u;
const MIN_CHECKPOINT_M = 100;

export interface Passing {
  distM: number;
  elapsedSec: number;
}

export interface RaceSplits {
  /** Ascending; the last is the finish. */
  checkpointsM: number[];
  distanceM: number;
  /** Each finisher's recorded checkpoints, from the start line to the finish. */
  finishers: Passing[][];
}

/**
 * Reads cumulative seconds under a header of checkpoint meters. A row without a finish time, or
 * whose times do not increase, is a timing fault and is left out.
 */
export function readSplits(path: string): RaceSplits {
  const table = readTable(path, {
    description: 'checkpoint distances in meters',
    isHeader: (cells) => cells.filter((cell) => CHECKPOINT_PATTERN.test(cell)).length >= 2,
  });
  const columns = listCheckpointColumns(table);
  const checkpointsM = columns.map(({ distM }) => distM);
  const repeatedM = checkpointsM.find((distM, index) => distM === checkpointsM[index - 1]);
  if (repeatedM) throw new Error(`${path}: the header has checkpoint ${repeatedM} twice`);
  const distanceM = checkpointsM.at(-1) ?? 0;

  const finishers = table.rows
    .map((row) => [
      { distM: 0, elapsedSec: 0 },
      ...columns.flatMap(({ index, distM }) => {
        const elapsedSec = readNumber(table, row, index);
        return elapsedSec === null ? [] : { distM, elapsedSec };
      }),
    ])
    .filter((passings) => passings.at(-1)?.distM === distanceM && isIncreasing(passings));
  if (finishers.length === 0) {
    throw new Error(`${path}: no row has increasing times and a time at ${distanceM} m`);
  }
  return { checkpointsM, distanceM, finishers };
}

/** What is known of a finisher at `distanceM`, with even pace between checkpoints. */
export function getRaceHistory(passings: readonly Passing[], distanceM: number): RaceHistory {
  return {
    distanceM,
    getElapsedSec(distM) {
      const { start, end, fraction } = findInterval(passings, distM);
      return interpolate(start.elapsedSec, end.elapsedSec, fraction);
    },
  };
}

function listCheckpointColumns(table: Table): { index: number; distM: number }[] {
  const columns = table.header.flatMap((cell, index) => {
    if (!CHECKPOINT_PATTERN.test(cell)) return [];
    const distM = parseNumber(table, cell);
    if (distM >= MIN_CHECKPOINT_M) return { index, distM };
    throw new Error(`${table.path}: the header has "${cell}"; expected meters like 21097.5`);
  });
  return columns.sort((a, b) => a.distM - b.distM);
}

function isIncreasing(passings: readonly Passing[]): boolean {
  return passings
    .slice(1)
    .every(({ elapsedSec }, index) => elapsedSec > passings[index]!.elapsedSec);
}
