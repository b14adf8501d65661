import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value in the buttons' labels: "Decrease goal". */
  label: string;
  value: number;
  step: number;
  isValueAllowed: (value: number) => boolean;
  onChange: (value: number) => void;
  children: ReactNode;
}

export function Stepper({
  label,
  value,
  step,
  isValueAllowed,
  onChange,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={!isValueAllowed(value - step)}
        onPress={() => onChange(value - step)}
      />
      {children}
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={!isValueAllowed(value + step)}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
