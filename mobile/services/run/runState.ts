import type { RunState } from '../../api/types.gen';

export function hasEnded(state: RunState): boolean {
  return state === 'finished' || state === 'abandoned';
}
