import type { ReactElement } from 'react';
import type { Run } from '../../api/types.gen';
import {
  formatDate,
  formatDistance,
  formatDuration,
  formatPace,
  joinDetails,
} from '../../lib/format';
import { getPaceSecPerKm, type Units } from '../../lib/units';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { ListRow, Text } from '../ui';

interface RunRowProps {
  run: Run;
  units: Units;
  onPress: () => void;
}

export function RunRow({ run, units, onPress }: RunRowProps): ReactElement {
  // A race's clock runs through stops; a Quick Run counts only the time spent moving.
  const durationSec = run.mode === 'race' ? run.elapsedTimeSec : run.movingTimeSec;
  return (
    <ListRow
      title={run.title}
      subtitle={joinDetails(
        formatDistance(run.distanceM, units),
        formatDuration(durationSec),
        formatPace(getPaceSecPerKm(run.distanceM, durationSec), units),
      )}
      leading={<RouteThumbnail coordinates={run.thumbnail} />}
      trailing={<Text variant="caption">{formatDate(run.startedAt, 'short')}</Text>}
      onPress={onPress}
    />
  );
}
