import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useFollowRunner } from '../../../hooks/data/useFollows';
import { parseShareCode } from '../../../lib/shareCode';
import { Button, TextField } from '../../ui';
import { describeFollowError } from '../followErrors';

const MALFORMED_CODE_MESSAGE = 'A code has 10 letters and digits, like 7KQ4M-X92TD.';

export function CodeForm({ onFollowed }: { onFollowed: (code: string) => void }): ReactElement {
  const follow = useFollowRunner();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleSubmit(): void {
    const code = parseShareCode(text);
    if (!code) return setErrorMessage(MALFORMED_CODE_MESSAGE);
    follow.mutate(code, {
      onError: (error) => setErrorMessage(describeFollowError(error)),
      onSuccess() {
        Keyboard.dismiss();
        handleChange('');
        onFollowed(code);
      },
    });
  }

  function handleChange(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  return (
    <TextField
      label="Runner’s code or link"
      placeholder="XXXXX-XXXXX"
      value={text}
      errorMessage={errorMessage}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      onChangeText={handleChange}
      onSubmitEditing={handleSubmit}
      trailing={
        <Button label="Follow" size="small" isLoading={follow.isPending} onPress={handleSubmit} />
      }
    />
  );
}
