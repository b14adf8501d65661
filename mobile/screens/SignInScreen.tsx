import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AuthErrorBanner } from '../components/auth/AuthErrorBanner';
import {
  EMAIL_INPUT_PROPS,
  NEXT_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
  signInFormSchema,
} from '../components/auth/authForms';
import { BrandHero } from '../components/auth/BrandHero';
import { ProviderButtons } from '../components/auth/ProviderButtons';
import { Banner, Button, FormTextField, Screen } from '../components/ui';
import { useSession, useSignIn, useSignInOptions } from '../hooks/data/useAuth';
import { usePendingShareCode } from '../hooks/usePendingShareCode';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn();
  const { isExpired } = useSession();
  const { hasPasswordReset } = useSignInOptions();
  const hasShareLink = usePendingShareCode() !== null;
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((values) => signIn.mutate(values));

  return (
    <Screen contentStyle={styles.content}>
      <BrandHero />
      {hasShareLink && (
        <Banner icon="radio" message="Sign in or create an account to follow your runner live." />
      )}
      {isExpired && (
        <Banner tone="caution" message="Please sign in again. Your runs are safe on this phone." />
      )}
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        {...PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner error={signIn.error} />
      <Button
        label="Sign in"
        isLoading={signIn.isPending}
        onPress={submitForm}
        style={styles.submit}
      />
      <ProviderButtons />
      <View style={styles.links}>
        <Button
          variant="link"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
        {hasPasswordReset && (
          <Button
            variant="link"
            label="Forgot password?"
            onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  submit: { marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
