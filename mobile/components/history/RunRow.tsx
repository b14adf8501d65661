import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Run } from '../../api/types.gen';
import {
  formatDate,
  formatDistance,
  formatDuration,
  formatPace,
  joinDetails,
} from '../../lib/format';
import { getEarlyEndLabel, getRunDurationSec, hasRecordedDistance } from '../../lib/runs';
import { getPaceSecPerKm, type Units } from '../../lib/units';
import { colors } from '../../theme';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { ListRow, Text } from '../ui';
import type { Action } from '../ui/Button';

interface RunRowProps {
  run: Run;
  units: Units;
  onPress: () => void;
  onLongPress?: () => void;
  screenReaderActions?: Action[];
}

function formatRunDetails(run: Run, units: Units): string {
  if (!hasRecordedDistance(run)) return 'No distance recorded';
  const durationSec = getRunDurationSec(run);
  return joinDetails(
    formatDistance(run.distanceM, units),
    formatDuration(durationSec),
    getEarlyEndLabel(run) ?? formatPace(getPaceSecPerKm(run.distanceM, durationSec), units),
  );
}

export function RunRow({ run, units, ...rowProps }: RunRowProps): ReactElement {
  return (
    <ListRow
      title={run.title}
      subtitle={formatRunDetails(run, units)}
      leading={<RouteThumbnail coordinates={run.thumbnail} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption">{formatDate(run.startedAt, 'short')}</Text>
          {run.mode === 'race' && (
            <Text variant="captionStrong" color={colors.primary}>
              Race
            </Text>
          )}
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
