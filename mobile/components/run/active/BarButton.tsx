import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';
import { IconDisc, SpringPressable, type IconName } from '../../ui';

interface BarButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

/** A small disc in the run's top bar, inside a touch target of the size that a run needs. */
export function BarButton({ icon, label, color, onPress }: BarButtonProps): ReactElement {
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.target}>
      <IconDisc name={icon} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.runTouchTarget,
    height: sizes.runTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
