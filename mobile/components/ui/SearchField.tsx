import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

/** Not Paper's Searchbar, whose leading icon is a button that does nothing. */
export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        outlineColor={colors.border}
        outlineStyle={styles.outline}
        contentStyle={styles.content}
        style={styles.input}
        {...inputProps}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color={colors.textSecondary} />
      </View>
      {inputProps.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear search"
            color={colors.textSecondary}
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { height: 50, backgroundColor: colors.surface },
  content: { paddingHorizontal: sizes.touchTarget },
  outline: { borderRadius: radii.pill },
  searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
