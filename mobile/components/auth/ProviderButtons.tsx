import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatformSignIn, useSignInOptions } from '../../hooks/data/useAuth';
import { colors, spacing } from '../../theme';
import { Button, Text } from '../ui';
import { AuthErrorBanner } from './AuthErrorBanner';

const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
  google: { label: 'Continue with Google', icon: 'logo-google' },
} as const;

/** Renders nothing unless the server and the phone both support a provider. */
export function ProviderButtons(): ReactElement | null {
  const { providers } = useSignInOptions();
  const signIn = usePlatformSignIn();
  if (providers.length === 0) return null;

  return (
    <View style={styles.providers}>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text variant="caption">or</Text>
        <View style={styles.rule} />
      </View>
      <AuthErrorBanner error={signIn.error} />
      {providers.map((provider) => (
        <Button
          key={provider}
          {...PROVIDER_BUTTONS[provider]}
          variant="secondary"
          isDisabled={signIn.isPending}
          isLoading={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  providers: { gap: spacing.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
