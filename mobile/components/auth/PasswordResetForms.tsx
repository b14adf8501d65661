import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../../hooks/data/useAuth';
import { Button, FormTextField, ScreenTitle, showToast } from '../ui';
import { AuthErrorBanner } from './AuthErrorBanner';
import {
  EMAIL_INPUT_PROPS,
  newPasswordFormSchema,
  PASSWORD_HINT,
  PASSWORD_INPUT_PROPS,
  resetRequestFormSchema,
} from './authForms';

interface ResetRequestFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function ResetRequestForm({ initialEmail, onSent }: ResetRequestFormProps): ReactElement {
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    requestReset.mutate(email, { onSuccess: () => onSent(email) }),
  );

  return (
    <>
      <ScreenTitle
        title="Reset your password"
        subtitle="We’ll email you a code to set a new one."
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner error={requestReset.error} />
      <Button label="Send code" isLoading={requestReset.isPending} onPress={submitForm} />
    </>
  );
}

export function NewPasswordForm({ email }: { email: string }): ReactElement {
  const confirmReset = useConfirmPasswordReset();
  const requestReset = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit((values) => confirmReset.mutate({ email, ...values }));

  function resendCode(): void {
    confirmReset.reset();
    requestReset.mutate(email, { onSuccess: () => showToast('A new code is on its way.') });
  }

  return (
    <>
      <ScreenTitle
        title="Check your email"
        subtitle={`If ${email} has an account, a code is on its way.`}
      />
      <FormTextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormTextField
        control={control}
        name="password"
        label="New password"
        hint={PASSWORD_HINT}
        autoComplete="new-password"
        {...PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <AuthErrorBanner error={confirmReset.error ?? requestReset.error} />
      <Button label="Save password" isLoading={confirmReset.isPending} onPress={submitForm} />
      <Button
        variant="link"
        label="Send a new code"
        isLoading={requestReset.isPending}
        onPress={resendCode}
      />
    </>
  );
}
