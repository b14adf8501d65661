import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRunValue } from '../../../hooks/run/useRun';
import type { RunSnapshot } from '../../../stores/runStore';
import { spacing } from '../../../theme';
import { Card, Stat } from '../../ui';

export type StatSelector = (run: RunSnapshot) => ComponentProps<typeof Stat>;

/** A figure with its own subscription, so that a sample re-renders only the figures it changes. */
export function RunStat({ selectStat }: { selectStat: StatSelector }): ReactElement | null {
  const stat = useRunValue(selectStat);
  return stat && <Stat {...stat} />;
}

export function RunStatCard({ selectStat }: { selectStat: StatSelector }): ReactElement {
  return (
    <Card style={styles.card}>
      <RunStat selectStat={selectStat} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
});
