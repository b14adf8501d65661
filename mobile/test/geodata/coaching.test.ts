import { buildRouteCourse, getGeodataPath, listRoutes } from '../../dev/data/geodata';
import { readTrace } from '../../dev/data/readTrace';
import { replayRun } from '../../dev/replay/replayRun';
import { createRun } from '../../engine';
import { COACH_IDS, type CoachId } from '../../engine/coach/roster';

const course = buildRouteCourse(
  listRoutes().find(({ raceSlug }) => raceSlug === 'boston-marathon')!,
);
const rows = readTrace(getGeodataPath('traces', 'boston-marathon-2016.csv'));

function replayBoston(coachId: CoachId) {
  const state = createRun({
    mode: 'race',
    goalTimeSec: 13_500,
    pacingStrategy: 'even',
    runWalk: null,
    settings: { coachId, units: 'mi', calloutFrequency: 'high' },
    race: null,
    memory: [],
    seed: 1,
  });
  const events = [{ type: 'start' as const, timestampMs: rows[0]!.timestampMs }];
  return replayRun({ state, course, rows, events }).callouts;
}

describe('the Boston Marathon recording', () => {
  const callouts = replayBoston('strict');

  it('announces the four Newton hills', () => {
    const hills = callouts.filter(
      ({ kind, triggerDistM }) => kind === 'hill' && triggerDistM > 24_000 && triggerDistM < 34_000,
    );

    expect(hills).toHaveLength(4);
  });

  it('announces the last right and left', () => {
    const turns = callouts.filter(
      ({ kind, triggerDistM }) => kind === 'turn' && triggerDistM > 40_500,
    );

    expect(turns.map(({ text }) => text).join(' ')).toMatch(/right.*left/i);
  });

  it('is coached to the finish', () => {
    expect(callouts.at(-1)?.kind).toBe('finish');
  });

  it.each(COACH_IDS)('has only short lines without digits from the %s coach', (coachId) => {
    const faulty = replayBoston(coachId).filter(
      ({ text, estimatedDurationMs }) => estimatedDurationMs >= 8000 || /\d/.test(text),
    );

    expect(faulty).toEqual([]);
  });
});
