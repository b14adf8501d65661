import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { SheetOpeningContext } from './Sheet';
import { Text } from './Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style' | 'ref'> {
  label: string;
  errorMessage?: string;
  hint?: string;
  /** A control beside the input, such as its submit button. */
  trailing?: ReactNode;
  ref?: Ref<Pick<NativeTextInput, 'focus'>>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  trailing,
  secureTextEntry,
  autoFocus = false,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef<NativeTextInput>(null);
  const isSheetOpening = useContext(SheetOpeningContext);
  useErrorAnnouncement(errorMessage);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  // Focusing a field that is still off screen would scroll its container.
  useEffect(() => {
    if (autoFocus && !isSheetOpening) inputRef.current?.focus();
  }, [autoFocus, isSheetOpening]);

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={styles.row}>
        <View style={styles.inputFrame}>
          <TextInput
            ref={inputRef}
            mode="outlined"
            aria-label={label}
            accessibilityHint={errorMessage ?? hint}
            error={Boolean(errorMessage)}
            keyboardAppearance="dark"
            secureTextEntry={secureTextEntry && !isRevealed}
            style={[styles.input, !inputProps.multiline && styles.singleLine]}
            contentStyle={[
              secureTextEntry && styles.secureContent,
              inputProps.multiline && styles.multilineContent,
            ]}
            outlineStyle={styles.outline}
            {...inputProps}
          />
          {secureTextEntry && (
            <View style={styles.revealButton}>
              <IconButton
                variant="plain"
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={isRevealed ? 'Hide characters' : 'Show characters'}
                color={colors.textSecondary}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            </View>
          )}
        </View>
        {trailing}
      </View>
      {errorMessage ? (
        <Text variant="caption" role="alert" aria-live="polite" color={colors.error}>
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inputFrame: { flex: 1, justifyContent: 'center' },
  input: { backgroundColor: colors.surface },
  singleLine: { height: 52 },
  multilineContent: { paddingVertical: spacing.md },
  secureContent: { marginRight: spacing.xxl },
  outline: { borderRadius: radii.md },
  revealButton: { position: 'absolute', right: spacing.xs },
});
