import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { logFailure } from '../../services/logFailure';
import {
  canStartRun,
  fixReadinessItem,
  readReadiness,
  type Readiness,
  type ReadinessItem,
} from '../../services/run/readiness';
import { useServices } from '../useServices';

const POLL_INTERVAL_MS = 1500;

interface ReadyCheck {
  readiness: Readiness | undefined;
  canStart: boolean;
  fixItem: (item: ReadinessItem) => Promise<void>;
}

/** The phone's permissions and accessories, read again whenever the app returns to the screen. */
export function useReadiness(pollIntervalMs?: number): UseQueryResult<Readiness> {
  const { platform } = useServices();
  return useQuery({
    queryKey: ['readiness'],
    queryFn: () => readReadiness(platform),
    staleTime: 0,
    refetchInterval: pollIntervalMs,
  });
}

export function useReadyCheck(): ReadyCheck {
  const { platform } = useServices();
  const { data: readiness, refetch } = useReadiness(POLL_INTERVAL_MS);

  async function fixItem(item: ReadinessItem): Promise<void> {
    await fixReadinessItem(platform, item).catch(logFailure(`Fixing ${item}`));
    await refetch();
  }

  return { readiness, canStart: readiness !== undefined && canStartRun(readiness), fixItem };
}
