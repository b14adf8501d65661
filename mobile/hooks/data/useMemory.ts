import type { CoachMemory } from '../../api/types.gen';
import { toIsoString } from '../../services/isoTime';
import { memoryResource } from '../../services/resources/memory';
import { useAccountServices, useServices } from '../useServices';
import { useResource, type DataResult } from './useResource';

export function useMemory(): DataResult<CoachMemory[]> {
  return useResource(memoryResource);
}

export function useDeleteMemoryFact(): (key: string) => void {
  const { syncQueue } = useAccountServices();
  return (key) => void syncQueue.enqueueWrite({ kind: 'deleteMemoryFact', key });
}

export function useResetMemory(): () => void {
  const { clock } = useServices().platform;
  const { syncQueue } = useAccountServices();
  return () =>
    void syncQueue.enqueueWrite({ kind: 'resetMemory', resetAt: toIsoString(clock.getTimeMs()) });
}
