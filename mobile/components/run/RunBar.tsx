import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** The top bar of the corral, the run and Squad. */
export function RunBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  // The negative margin aligns the discs, not their larger touch targets, with the screen padding.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
