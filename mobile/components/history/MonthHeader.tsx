import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonthTotal } from '../../api/types.gen';
import { formatCount, formatDate, formatDistance, joinDetails } from '../../lib/format';
import type { Units } from '../../lib/units';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { formatTotalTime } from './formatTotalTime';

interface MonthHeaderProps {
  /** yyyy-MM. */
  month: string;
  total: MonthTotal | undefined;
  units: Units;
}

export function MonthHeader({ month, total, units }: MonthHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="subheading" role="heading">
        {formatDate(month, 'month')}
      </Text>
      {total && (
        <Text variant="caption">
          {joinDetails(
            formatCount(total.runCount, 'run'),
            formatDistance(total.distanceM, units),
            formatTotalTime(total.movingTimeSec),
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
