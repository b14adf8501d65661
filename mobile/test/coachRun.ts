import type { Course } from '../api/types.gen';
import { replayRun } from '../dev/replay/replayRun';
import type { SimulatedSample } from '../dev/simulation/runner';
import { simulateRun, SIMULATION_START_MS, type RunPhase } from '../dev/simulation/simulateRun';
import {
  createRun,
  type Callout,
  type CalloutKind,
  type CoachSettings,
  type RunEvent,
  type RunOptions,
  type SupporterMessage,
} from '../engine';
import { buildCourse } from './fixtures/courses';

const QUICK_RUN_POINTS = buildCourse().points;

export interface CoachRunOptions extends Partial<Omit<RunOptions, 'settings'> & CoachSettings> {
  /** Absent for a Quick Run. */
  course?: Course;
  phases?: RunPhase[];
  events?: RunEvent[];
  noiseSigmaM?: number;
  /** Whether fixes carry the true speed, as a phone's Doppler measurement nearly does. */
  reportsSpeed?: boolean;
  /** The default is 1 with noise and 5 without. A longer one makes a long run cheap to simulate. */
  sampleIntervalSec?: number;
  /** False leaves the runner in the corral. */
  tapsStart?: boolean;
}

export function getTimestampMs(elapsedSec: number) {
  return SIMULATION_START_MS + elapsedSec * 1000;
}

export function getElapsedSec({ timestampMs }: Callout) {
  return (timestampMs - SIMULATION_START_MS) / 1000;
}

export function getGapsSec(callouts: Callout[]) {
  return callouts
    .slice(1)
    .map((next, index) => getElapsedSec(next) - getElapsedSec(callouts[index]!));
}

/** The default pace is that of a 3,000 s goal on the default 10 km course. */
export function runUntil(untilDistM: number, paceSecPerKm = 300): RunPhase {
  return { speedMps: 1000 / paceSecPerKm, untilDistM };
}

export function buildQuestion(elapsedSec: number, text: string): RunEvent {
  return { type: 'question', text, timestampMs: getTimestampMs(elapsedSec) };
}

export function buildMessage(
  elapsedSec: number,
  text: string,
  fields: Partial<SupporterMessage> = {},
): RunEvent {
  const message = { id: text, senderId: 'mom', senderName: 'Mom', text, ...fields };
  return { type: 'message', message, timestampMs: getTimestampMs(elapsedSec) };
}

function addReportedSpeed(samples: SimulatedSample[]) {
  return samples.map((sample, index) => {
    const previous = samples[index - 1];
    return { ...sample, speedMps: previous && sample.trueDistM - previous.trueDistM };
  });
}

/** Simulates a run through the whole engine. */
export function coachRun(options: CoachRunOptions) {
  const { course = null, phases = [runUntil(1500)], events = [], tapsStart = true } = options;
  const {
    coachId = 'strict',
    units = 'km',
    calloutFrequency = 'low',
    noiseSigmaM,
    sampleIntervalSec = noiseSigmaM ? 1 : 5,
    seed = 0,
  } = options;
  const state = createRun({
    mode: course ? 'race' : 'quick',
    goalTimeSec: null,
    pacingStrategy: 'even',
    runWalk: null,
    race: course && { id: course.raceId, name: 'Test Race', distanceM: course.distanceM },
    memory: [],
    ...options,
    seed,
    settings: { coachId, units, calloutFrequency },
  });
  const samples = simulateRun({
    points: course?.points ?? QUICK_RUN_POINTS,
    phases,
    noiseSigmaM,
    seed,
  });
  const rows = (options.reportsSpeed ? addReportedSpeed(samples) : samples).filter(
    (_sample, index) => index % sampleIntervalSec === 0 || index === samples.length - 1,
  );
  const start: RunEvent = { type: 'start', timestampMs: SIMULATION_START_MS };
  const replay = replayRun({
    state,
    course,
    rows,
    events: tapsStart ? [start, ...events] : events,
    tickIntervalMs: sampleIntervalSec * 1000,
  });
  const getCallouts = (...kinds: CalloutKind[]) =>
    replay.callouts.filter(({ kind }) => kinds.includes(kind));
  const getTexts = (...kinds: CalloutKind[]) => getCallouts(...kinds).map(({ text }) => text);
  return { ...replay, getCallouts, getTexts };
}
