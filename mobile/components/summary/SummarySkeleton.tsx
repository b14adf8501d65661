import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, StatRow } from '../ui';

const SPLIT_BAR_WIDTHS = ['78%', '92%', '84%', '88%'] as const;

export function SummarySkeleton({ hasHero }: { hasHero: boolean }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {hasHero && (
        <>
          <Skeleton width="50%" height={20} />
          <Skeleton width="62%" height={56} />
          <StatRow>
            <Skeleton width="28%" height={48} />
            <Skeleton width="28%" height={48} />
            <Skeleton width="28%" height={48} />
          </StatRow>
        </>
      )}
      <Skeleton width="40%" height={14} />
      <Skeleton height={140} radius={radii.card} />
      {SPLIT_BAR_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={14} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, marginTop: spacing.xl },
});
