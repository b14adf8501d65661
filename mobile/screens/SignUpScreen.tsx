import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AuthErrorBanner } from '../components/auth/AuthErrorBanner';
import {
  EMAIL_INPUT_PROPS,
  NEXT_INPUT_PROPS,
  PASSWORD_HINT,
  PASSWORD_INPUT_PROPS,
  signUpFormSchema,
} from '../components/auth/authForms';
import { ProviderButtons } from '../components/auth/ProviderButtons';
import { Button, FormTextField, Header, Screen, ScreenTitle } from '../components/ui';
import { useSignUp } from '../hooks/data/useAuth';
import { spacing } from '../theme';

export function SignUpScreen(): ReactElement {
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit((values) => signUp.mutate(values));

  return (
    <Screen header={<Header />} contentStyle={styles.content}>
      <ScreenTitle title="Join Milecall" subtitle="No ads. Your runs stay yours." />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="What runners and supporters will call you."
        autoComplete="name"
        autoCapitalize="words"
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => setFocus('email')}
      />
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
        hint={PASSWORD_HINT}
        autoComplete="new-password"
        {...PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner error={signUp.error} />
      <Button label="Create account" isLoading={signUp.isPending} onPress={submitForm} />
      <ProviderButtons />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
