import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { colors } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const FIELD_HEIGHT = 50;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({
  label,
  value,
  onChangeText,
  maxLength,
}: SearchFieldProps): ReactElement {
  return (
    <Searchbar
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSecondary}
      value={value}
      onChangeText={onChangeText}
      maxLength={maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      icon={() => <Icon name="search" color={colors.textSecondary} />}
      clearIcon={() => null}
      right={() =>
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            color={colors.textSecondary}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: FIELD_HEIGHT, backgroundColor: colors.surfaceRaised },
  input: { minHeight: FIELD_HEIGHT, color: colors.text },
});
