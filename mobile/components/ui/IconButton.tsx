import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { usePressFeedback } from '../../hooks/usePressFeedback';
import { colors, radii } from '../../theme';
import { Icon, type IconName } from './Icon';
import { TouchTargetContext } from './TouchTargetContext';

/** The wrapper paints `neutral`, because on iOS Paper would paint a translucent color twice. */
const CONTAINER_COLORS = {
  neutral: 'transparent',
  primary: colors.primary,
  overlay: colors.overlay,
  plain: 'transparent',
} as const;

const ICON_TO_BUTTON_RATIO = 0.45;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTAINER_COLORS;
  /** The diameter; defaults to the minimum touch target. */
  size?: number;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size,
  color = variant === 'primary' ? colors.onAccent : colors.text,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const touchTargetSize = useContext(TouchTargetContext);
  const { pressHandlers, scaleStyle } = usePressFeedback({ onPress });
  const diameter = size ?? touchTargetSize;
  const dimensions = { width: diameter, height: diameter };

  return (
    <Animated.View style={[dimensions, variant === 'neutral' && styles.neutralWrapper, scaleStyle]}>
      <PaperIconButton
        {...pressHandlers}
        mode="contained"
        icon={(iconProps) => <Icon name={icon} size={iconProps.size} color={iconProps.color} />}
        size={Math.round(diameter * ICON_TO_BUTTON_RATIO)}
        iconColor={color}
        containerColor={CONTAINER_COLORS[variant]}
        disabled={isDisabled}
        accessibilityLabel={label}
        style={[styles.button, dimensions]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  neutralWrapper: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  button: { margin: 0, borderRadius: radii.pill },
});
