import { describe, expect, it } from 'vitest';
import { summarizeSplits } from '../../src/modules/catalog/build/splits.js';

const rows = Array.from({ length: 101 }, (_, rank) => `${1000 + rank * 10},${2100 + rank * 20}`);
const lines = ['5000,10000', ...rows];

function summarizeLines(csvLines: string[], distanceM = 10_000) {
  return summarizeSplits(csvLines.join('\n'), distanceM);
}

describe('summarizeSplits', () => {
  it('gives the pace between checkpoints for each finish percentile', () => {
    expect(summarizeLines(lines).percentiles).toContainEqual({
      percentile: 10,
      pacesSecPerKm: [220, 240],
    });
  });

  it('reads a file whose rows end with separators', () => {
    expect(summarizeLines(lines.map((line) => `${line},,`))).toEqual(summarizeLines(lines));
  });

  it('leaves out a finisher who missed a checkpoint', () => {
    expect(summarizeLines([...lines, ',3000']).finisherCount).toBe(101);
  });

  it('refuses a file without the finish', () => {
    expect(() => summarizeLines(lines, 42_195)).toThrow(
      'the last checkpoint is at 10000 m; the finish is at 42195 m',
    );
  });
});
