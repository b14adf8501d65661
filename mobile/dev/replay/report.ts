import { reviewRun, type Callout, type RunProgress } from '../../engine';
import { formatDistance, formatDuration } from '../../lib/format';
import { getDurationSec } from '../../lib/units';
import type { Replay, ReplayRow } from './replayRun';

type Totals = Pick<RunProgress, 'state' | 'distanceM' | 'elapsedTimeSec' | 'movingTimeSec'>;

export interface Report extends Totals {
  callouts: (Pick<Callout, 'kind' | 'text' | 'triggerDistM' | 'intent'> & { elapsedSec: number })[];
  progress: (Pick<RunProgress, 'state' | 'distanceM' | 'paceSecPerKm'> & {
    elapsedSec: number;
    projectedFinishSec: number | null;
  })[];
}

export function buildReport(replay: Replay, rows: readonly ReplayRow[]): Report {
  const finalProgress = replay.progress.at(-1);
  if (!finalProgress) throw new Error('rows.length is 0; the minimum is 1');
  const startMs = rows[0]?.timestampMs ?? 0;
  return {
    state: finalProgress.state,
    distanceM: finalProgress.distanceM,
    elapsedTimeSec: finalProgress.elapsedTimeSec,
    movingTimeSec: finalProgress.movingTimeSec,
    callouts: replay.callouts.map(({ timestampMs, kind, text, triggerDistM, intent }) => ({
      elapsedSec: getDurationSec(startMs, timestampMs),
      kind,
      text,
      triggerDistM,
      intent,
    })),
    progress: replay.progress.map(({ state, distanceM, paceSecPerKm, projection }, index) => ({
      elapsedSec: getDurationSec(startMs, rows[index]?.timestampMs ?? startMs),
      state,
      distanceM,
      paceSecPerKm,
      projectedFinishSec: projection?.likelySec ?? null,
    })),
  };
}

export function formatTranscript(report: Report, replay: Replay): string {
  const { units } = replay.state.coach.settings;
  const lines = report.callouts.map(({ elapsedSec, triggerDistM, kind, text }) =>
    [
      formatDuration(elapsedSec).padStart(7),
      formatDistance(triggerDistM, units, 2).padStart(8),
      kind.padEnd(12),
      text,
    ].join('  '),
  );
  const distance = formatDistance(report.distanceM, units, 2);
  const times = `${formatDuration(report.elapsedTimeSec)}, moving ${formatDuration(report.movingTimeSec)}`;
  lines.push('', `${report.state}: ${distance} in ${times}`);
  if (report.state === 'finished') lines.push(reviewRun({ ...replay, memory: [] }).summary.debrief);
  return lines.join('\n');
}
