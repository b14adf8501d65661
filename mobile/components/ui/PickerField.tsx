import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, fonts, radii, sizes, spacing, typography } from '../../theme';
import { Text } from './Text';

interface PickerFieldProps {
  label: string;
  options: readonly { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** The system's own picker: a wheel on iOS and a list dialog on Android. */
export function PickerField({
  label,
  options,
  value,
  onChange,
  style,
}: PickerFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  picker: {
    ...typography.headline,
    minHeight: sizes.button,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.overlay,
  },
  item: { fontFamily: fonts.semiBold, color: colors.text },
});
