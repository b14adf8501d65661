import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NewPasswordForm, ResetRequestForm } from '../components/auth/PasswordResetForms';
import { Header, Screen } from '../components/ui';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function PasswordResetScreen({ route }: RootScreenProps<'PasswordReset'>): ReactElement {
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  return (
    <Screen header={<Header />} contentStyle={styles.content}>
      {recipientEmail === null ? (
        <ResetRequestForm initialEmail={route.params?.email ?? ''} onSent={setRecipientEmail} />
      ) : (
        <NewPasswordForm email={recipientEmail} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
