import { useContext, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { usePressFeedback } from '../../hooks/usePressFeedback';
import {
  colors,
  MAX_CONTROL_FONT_SCALE,
  opacities,
  radii,
  sizes,
  spacing,
  typography,
  withOpacity,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { TouchTargetContext } from './TouchTargetContext';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

const VARIANT_PROPS = {
  primary: { mode: 'contained' },
  secondary: { mode: 'outlined', textColor: colors.text },
  destructive: { mode: 'contained', buttonColor: 'transparent', textColor: colors.error },
  link: { mode: 'text', rippleColor: 'transparent' },
} as const;

/** On iOS, Paper paints a background on two layers, which would double a translucent one. */
const WRAPPER_COLORS: Partial<Record<keyof typeof VARIANT_PROPS, string>> = {
  secondary: colors.surface,
  destructive: withOpacity(colors.error, opacities.tint),
};

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_PROPS;
  size?: 'large' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const touchTargetSize = useContext(TouchTargetContext);
  const { pressHandlers, scaleStyle } = usePressFeedback({ onPress });
  const isLarge = size === 'large';
  const minHeight = Math.max(touchTargetSize, isLarge ? sizes.button : 0);

  return (
    <Animated.View
      style={[styles.wrapper, { backgroundColor: WRAPPER_COLORS[variant] }, style, scaleStyle]}
    >
      <PaperButton
        {...VARIANT_PROPS[variant]}
        // Without handlers, a loading button ignores presses and keeps its color.
        {...(!isLoading && pressHandlers)}
        compact
        loading={isLoading}
        disabled={isDisabled}
        icon={icon && (({ color }) => <Icon name={icon} color={color} />)}
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.button}
        contentStyle={[
          { minWidth: touchTargetSize, minHeight },
          variant !== 'link' && styles.padded,
        ]}
        labelStyle={[
          isLarge ? typography.headline : typography.bodyStrong,
          variant === 'link' && !icon && !isLoading && styles.flushLabel,
        ]}
      >
        {label}
      </PaperButton>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wrapper: { borderRadius: radii.pill },
  button: { borderRadius: radii.pill, borderColor: colors.border },
  padded: { paddingHorizontal: spacing.md },
  flushLabel: { marginHorizontal: 0 },
});
