import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Switch, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

interface RowProps {
  label: string;
  children: ReactNode;
}

export function ChipRow({ label, children }: RowProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

export function InlineRow({ label, children }: RowProps): ReactElement {
  return (
    <View style={styles.inlineRow}>
      <Text variant="bodyStrong" style={styles.inlineLabel}>
        {label}
      </Text>
      {children}
    </View>
  );
}

interface InputRowProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceRowProps<Value> extends InputRowProps<Value> {
  /** Values by their label. */
  options: Record<string, Value>;
}

export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <ChipRow label={label}>
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <Chip
          key={optionLabel}
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ChipRow>
  );
}

export function SwitchRow({ label, value, onChange }: InputRowProps<boolean>): ReactElement {
  return (
    <InlineRow label={label}>
      <Switch label={label} value={value} onValueChange={onChange} />
    </InlineRow>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineLabel: { flex: 1 },
});
