import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, Chip } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { ChipRow } from './ControlRows';

/** The accounts that the server's dev entry seeds. */
const TEST_EMAILS = {
  'Test Runner': 'runner@example.com',
  'Test Supporter': 'supporter@example.com',
};
const TEST_PASSWORD = 'milecall-dev';

export function TestLogins({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const { auth, config } = useServices();
  const signIn = useMutation({
    mutationFn: (email: string) => auth.signIn({ email, password: TEST_PASSWORD }),
    onSuccess: onSignedIn,
  });

  return (
    <>
      <ChipRow label="Sign in as">
        {Object.entries(TEST_EMAILS).map(([name, email]) => (
          <Chip key={email} icon="person" label={name} onPress={() => signIn.mutate(email)} />
        ))}
      </ChipRow>
      {signIn.error && (
        <Banner tone="error" message={`${config.apiUrl}: ${signIn.error.message}`} />
      )}
    </>
  );
}
