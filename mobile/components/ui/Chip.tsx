import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { usePressFeedback } from '../../hooks/usePressFeedback';
import {
  colors,
  iconSizes,
  MAX_CONTROL_FONT_SCALE,
  opacities,
  radii,
  sizes,
  spacing,
  typography,
  withOpacity,
} from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';

/** The five race filters fit a window of 360 points with the narrow margin. */
const LABEL_MARGINS = { narrow: 10, regular: 13 } as const;

interface ChipProps extends Action {
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { pressHandlers, scaleStyle } = usePressFeedback({ onPress });
  const isNarrow = useWindowDimensions().width < sizes.narrowWindowWidth;
  const margin = LABEL_MARGINS[isNarrow ? 'narrow' : 'regular'];
  const color = isSelected ? colors.primary : colors.text;
  return (
    <Animated.View style={[styles.wrapper, isSelected && styles.selectedWrapper, scaleStyle]}>
      <PaperChip
        {...pressHandlers}
        mode="outlined"
        compact
        selected={isSelected}
        showSelectedCheck={false}
        icon={
          icon &&
          (() => (
            <View style={styles.icon}>
              <Icon name={icon} size={iconSizes.sm} color={color} />
            </View>
          ))
        }
        accessibilityLabel={accessibilityLabel}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.chip, isSelected && styles.selectedChip]}
        textStyle={[
          styles.label,
          { color, marginLeft: margin, marginRight: margin },
          icon && styles.iconLabel,
        ]}
      >
        {label}
        {trailingIcon && (
          <>
            {' '}
            <Icon name={trailingIcon} size={typography.micro.fontSize} color={color} />
          </>
        )}
      </PaperChip>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The wrapper paints the fill, because on iOS Paper would paint a translucent color twice.
  wrapper: { borderRadius: radii.pill, backgroundColor: colors.surface },
  selectedWrapper: { backgroundColor: withOpacity(colors.primary, opacities.tint) },
  chip: { borderRadius: radii.pill, borderColor: colors.border, backgroundColor: 'transparent' },
  selectedChip: { borderColor: withOpacity(colors.primary, 0.5) },
  // Paper sizes a chip by its label, so the label's size and margins make up the touch target.
  label: {
    ...typography.captionStrong,
    minWidth: sizes.touchTarget - 2 * LABEL_MARGINS.narrow,
    marginVertical: (sizes.touchTarget - typography.captionStrong.lineHeight) / 2,
    textAlign: 'center',
  },
  icon: { marginLeft: spacing.xs },
  iconLabel: { marginLeft: 6, marginRight: spacing.lg },
});
