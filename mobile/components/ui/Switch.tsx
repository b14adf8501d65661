import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';
import { colors, sizes } from '../../theme';
import { SpringPressable } from './SpringPressable';

const TRACK_COLORS = { true: colors.primary, false: colors.inactive };

interface SwitchProps {
  /** Read by screen readers; the visible text belongs to the row around the switch. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The system's switch is smaller than a touch target, so the area around it takes the press. */
export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.indicator}>
        <PaperSwitch
          value={value}
          color={colors.text}
          thumbColor={colors.text}
          trackColor={TRACK_COLORS}
          ios_backgroundColor={colors.inactive}
        />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  indicator: { pointerEvents: 'none' },
});
