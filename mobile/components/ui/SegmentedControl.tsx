import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  MAX_CONTROL_FONT_SCALE,
  opacities,
  radii,
  spacing,
  withOpacity,
} from '../../theme';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { TouchTargetContext } from './TouchTargetContext';

interface SegmentedControlProps<Value extends string | number> {
  /** Read by screen readers as the name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const minHeight = useContext(TouchTargetContext);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minHeight }, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              color={isSelected ? colors.primary : colors.textSecondary}
            >
              {option.label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',

    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: withOpacity(colors.primary, opacities.tint) },
});
