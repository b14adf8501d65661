import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** Decorative: the text beside it gives the figure. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { flex: fraction }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
});
