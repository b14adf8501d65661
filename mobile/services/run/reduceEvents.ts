import { reduceRun, type EngineContext, type RunEvent, type RunState } from '../../engine';
import { logFailure } from '../logFailure';
import type { RunOutput } from './types';

/** Skips an event that throws, so that it cannot discard its batch or prevent every launch. */
export function reduceEvents(
  initialState: RunState,
  events: RunEvent[],
  context: EngineContext,
): { state: RunState; output: RunOutput } {
  const output: RunOutput = { callouts: [], samples: [], transitions: [] };
  let state = initialState;
  for (const event of events) {
    try {
      const result = reduceRun(state, event, context);
      state = result.state;
      output.callouts.push(...result.callouts);
      output.transitions.push(...result.transitions);
      if (result.sample) output.samples.push(result.sample);
    } catch (error) {
      logFailure(`Applying the ${event.type} event`)(error);
    }
  }
  return { state, output };
}
