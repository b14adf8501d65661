import type { ReactElement } from 'react';
import { Banner } from '../ui';
import { describeAuthError } from './authForms';

export function AuthErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  return error && <Banner tone="error" message={describeAuthError(error)} />;
}
