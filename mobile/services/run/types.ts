import type { Callout, RunEvent } from '../../engine';
import type { RunSample, TrackingTransition } from '../../engine/tracking';
import type { RunSnapshot } from '../../stores/runStore';

type WithOptionalTimestamp<Event> = Event extends unknown
  ? Omit<Event, 'timestampMs'> & { timestampMs?: number }
  : never;

/** An engine event whose `timestampMs` defaults to the current time. */
export type RunCommand = WithOptionalTimestamp<RunEvent>;

/** What one event, or one batch of locations, produced. */
export interface RunOutput {
  callouts: Callout[];
  samples: RunSample[];
  transitions: TrackingTransition[];
}

export interface RunUpdate extends RunOutput {
  run: RunSnapshot;
}

export interface RunListener {
  onUpdate?(update: RunUpdate): void;
  /** The callout was spoken to its end. */
  onCalloutSpoken?(callout: Callout): void;
}
