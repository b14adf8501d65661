import { badgesResource, type EarnedBadge } from '../../services/resources/badges';
import { useResource, type DataResult } from './useResource';

/** Oldest first. A code appears once for each run that earned it. */
export function useBadges(): DataResult<EarnedBadge[]> {
  return useResource(badgesResource);
}
