import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCourseMarks } from '../../../lib/courseMarks';
import { formatCount, UNIT_NAMES } from '../../../lib/format';
import type { Units } from '../../../lib/units';
import { spacing } from '../../../theme';
import { Chip, TextField } from '../../ui';
import type { StationFieldState } from './useStationField';

const MAX_TEXT_LENGTH = 800;
const CHARACTERS_PER_LINE = 36;
const PLACEHOLDERS = {
  mi: 'Like “2, 4.5, 6” or “every 2 miles”',
  km: 'Like “3, 7.5, 10” or “every 5 km”',
};

interface StationFieldProps {
  noun: string;
  field: StationFieldState;
  units: Units;
  presets: { label: string; text: string }[];
  isSubmitted: boolean;
}

function describeMarks(
  { distancesM, text, errorMessage }: StationFieldState,
  units: Units,
): string {
  if (errorMessage) return errorMessage;
  if (distancesM.length === 0) return 'None listed, so your coach won’t call any.';
  const count = formatCount(distancesM.length, 'stop');
  const marks = formatCourseMarks(distancesM, units);
  return marks === text ? count : `${count}: ${marks} ${units}`;
}

export function StationField({
  noun,
  field,
  units,
  presets,
  isSubmitted,
}: StationFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // Half-typed text is not a mistake yet, so its message is only a hint.
  const showsError = isSubmitted || !isFocused;
  return (
    <View style={styles.field}>
      <TextField
        label={`${noun} (${UNIT_NAMES[units].plural.toLowerCase()})`}
        placeholder={PLACEHOLDERS[units]}
        value={field.text}
        onChangeText={field.setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        hint={describeMarks(field, units)}
        errorMessage={showsError ? field.errorMessage : undefined}
        maxLength={MAX_TEXT_LENGTH}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        multiline
        numberOfLines={1 + Math.floor(field.text.length / CHARACTERS_PER_LINE)}
      />
      <View style={styles.presets}>
        {presets.map(({ label, text }) => (
          <Chip
            key={label}
            label={label}
            isSelected={field.text === text}
            onPress={() => field.setText(text)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
