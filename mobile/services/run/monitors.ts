import { HEART_RATE_TIMEOUT_MS } from '../../engine/tracking/heartRate';
import type { Platform } from '../../platform';
import type { Unsubscribe } from '../../platform/common';
import type { RunStore } from '../../stores/runStore';
import type { ApiClient } from '../api/apiClient';
import { logFailure } from '../logFailure';
import type { Scheduler } from '../scheduler';
import type { SpeechQueue } from '../speech/speechQueue';
import type { HeartRateService } from './heartRateService';
import { createNearbyCache } from './nearbyCache';
import type { RunCommand } from './types';

const TICK_INTERVAL_MS = 1000;
const HEART_RATE_INTERVAL_MS = 5000;
const HEADPHONE_INTERVAL_MS = 10_000;
const NEARBY_INTERVAL_MS = 15_000;
const MUSIC_RESTORE_INTERVAL_MS = 5000;

export interface MonitorDependencies {
  api: ApiClient;
  heartRateService: HeartRateService;
  platform: Platform;
  runStore: RunStore;
  scheduler: Scheduler;
  speechQueue: SpeechQueue;
}

/** Starts the periodic work of a run, which feeds the engine everything except locations. */
export function startMonitors(
  dispatchEvent: (command: RunCommand) => Promise<void>,
  { api, heartRateService, platform, runStore, scheduler, speechQueue }: MonitorDependencies,
): Unsubscribe {
  const nearbyCache = createNearbyCache(api, platform.clock);

  /** `speechDelayed` also counts as a tick, and keeps the coach from selecting further lines. */
  function reportTick(): void {
    void dispatchEvent({ type: speechQueue.isBlocked() ? 'speechDelayed' : 'tick' });
  }

  async function reportHeartRate(): Promise<void> {
    const nowMs = platform.clock.getTimeMs();
    const readings = await heartRateService.getReadings(nowMs - HEART_RATE_TIMEOUT_MS, nowMs);
    const reading = readings.at(-1);
    if (reading) await dispatchEvent({ type: 'heartRate', ...reading });
  }

  async function reportMissingHeadphones(): Promise<void> {
    if (!(await platform.audio.hasHeadphones())) await dispatchEvent({ type: 'headphonesMissing' });
  }

  async function reportNearbyPlaces(): Promise<void> {
    const { run } = runStore.getState();
    if (!run?.progress.position || run.raceId !== null) return;
    const nearby = await nearbyCache.getNearby(run.progress.position);
    if (nearby) await dispatchEvent({ type: 'nearby', nearby });
  }

  function startMonitor(intervalMs: number, report: () => Promise<void>): Unsubscribe {
    const runReport = (): void => void report().catch(logFailure(report.name));
    runReport();
    return scheduler.setRepeatingDeadline(intervalMs, runReport);
  }

  const stopFunctions = [
    scheduler.setRepeatingDeadline(TICK_INTERVAL_MS, reportTick),
    // The end of a phone call can leave the music ducked.
    scheduler.setRepeatingDeadline(MUSIC_RESTORE_INTERVAL_MS, speechQueue.restoreMusic),
    startMonitor(HEART_RATE_INTERVAL_MS, reportHeartRate),
    startMonitor(HEADPHONE_INTERVAL_MS, reportMissingHeadphones),
    startMonitor(NEARBY_INTERVAL_MS, reportNearbyPlaces),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
