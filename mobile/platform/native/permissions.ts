import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../common';

/** Android reports `denied` after a first refusal, although it still prompts. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
