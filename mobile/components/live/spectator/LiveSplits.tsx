import { useMemo, type ReactElement } from 'react';
import type { LivePosition } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { METERS_PER_UNIT } from '../../../lib/units';
import { SplitsSection } from '../../summary/SplitsSection';

/** Newest first, since a spectator wants to know how the run is going now. */
export function LiveSplits({ position }: { position: LivePosition }): ReactElement {
  const units = useUnits();
  const durationsSec = position.stats?.splitsSec[units];
  const splits = useMemo(
    () =>
      (durationsSec ?? [])
        .map((durationSec, index) => ({
          index: index + 1,
          distanceM: METERS_PER_UNIT[units],
          durationSec,
          plannedDurationSec: null,
        }))
        .reverse(),
    [durationsSec, units],
  );
  return <SplitsSection splits={splits} units={units} />;
}
