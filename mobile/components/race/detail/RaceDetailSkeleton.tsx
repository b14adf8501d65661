import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../theme';
import { Skeleton, StatRow } from '../../ui';

export function RaceDetailSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={230} radius={radii.card} />
      <Skeleton width="75%" height={28} />
      <Skeleton width="55%" height={16} />
      <StatRow>
        <Skeleton width="25%" height={48} />
        <Skeleton width="25%" height={48} />
        <Skeleton width="25%" height={48} />
      </StatRow>
      <Skeleton height={130} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
