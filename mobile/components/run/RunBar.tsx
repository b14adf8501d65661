import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { IconDisc, SpringPressable, type IconName } from '../ui';

/** The top bar of the corral, the run and Squad. */
export function RunBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

interface RunBarButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A small disc inside a touch target of the size that a run needs. */
export function RunBarButton({
  icon,
  label,
  isDisabled,
  onPress,
}: RunBarButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <IconDisc name={icon} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the discs, not their larger touch targets, with the screen padding.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.md,
    marginBottom: -spacing.sm,
  },
  target: {
    width: sizes.runTouchTarget,
    height: sizes.runTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
