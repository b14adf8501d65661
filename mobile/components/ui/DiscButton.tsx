import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { IconDisc, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { TouchTargetContext } from './TouchTargetContext';

interface DiscButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon button whose disc stays small while its touch target grows in a run. */
export function DiscButton({ icon, label, isDisabled, onPress }: DiscButtonProps): ReactElement {
  const targetSize = useContext(TouchTargetContext);
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, { width: targetSize, height: targetSize }]}
    >
      <IconDisc name={icon} size={sizes.iconDisc} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
});
