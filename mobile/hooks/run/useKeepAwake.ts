import { useEffect } from 'react';

import { useServices } from '../useServices';

export function useKeepAwake(): void {
  const { keepAwake } = useServices().platform;
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);
}
