import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunValue } from '../../../hooks/run/useRun';
import type { RunSnapshot } from '../../../stores/runStore';
import { spacing } from '../../../theme';
import { Card, Stat } from '../../ui';

type StatProps = ComponentProps<typeof Stat>;

export type StatSelector = (run: RunSnapshot) => StatProps;

interface RunStatProps extends Pick<StatProps, 'size'> {
  selectStat: StatSelector;
}

/** A figure with its own subscription, so that a sample re-renders only the figures it changes. */
export function RunStat({ selectStat, size }: RunStatProps): ReactElement | null {
  const stat = useRunValue(selectStat);
  return stat && <Stat {...stat} size={size} />;
}

interface RunStatCardsProps extends Pick<StatProps, 'size'> {
  selectors: [StatSelector, StatSelector];
}

export function RunStatCards({ selectors, size }: RunStatCardsProps): ReactElement {
  return (
    <View style={styles.row}>
      {selectors.map((selectStat, index) => (
        <Card key={index} style={[styles.card, size === 'large' && styles.largeCard]}>
          <RunStat selectStat={selectStat} size={size} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.xs },
  largeCard: { paddingVertical: spacing.lg },
});
