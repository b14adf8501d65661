import type { Callout as ApiCallout, RunUpload } from '../../api/types.gen';
import type { Callout } from '../../engine';
import { getRunProgress } from '../../engine/tracking';
import { toIsoString } from '../isoTime';
import type { LoadedRun } from './loadRun';

export function toApiCallout({
  timestampMs,
  kind,
  text,
  triggerDistM,
  intent,
}: Callout): ApiCallout {
  return {
    t: toIsoString(timestampMs),
    kind,
    text,
    triggerDistM: Math.round(triggerDistM),
    intent,
  };
}

export function toRunUpload({ clock, context, header, state }: LoadedRun): RunUpload {
  const nowMs = clock.getTimeMs();
  const progress = getRunProgress(state.tracking, context, nowMs);
  const { startedAtMs, endedAtMs } = progress;
  return {
    id: header.id,
    raceId: header.race?.id ?? null,
    mode: header.setup.mode,
    state: progress.state,
    title: header.title,
    startedAt: toIsoString(startedAtMs ?? header.createdAtMs),
    endedAt: endedAtMs === null ? null : toIsoString(endedAtMs),
    distanceM: progress.distanceM,
    movingTimeSec: Math.round(progress.movingTimeSec),
    elapsedTimeSec: Math.round(progress.elapsedTimeSec),
    isComplete: progress.state === 'finished' && progress.isComplete,
    thumbnail: [],
    updatedAt: toIsoString(nowMs),
  };
}
