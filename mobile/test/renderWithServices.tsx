import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesProvider } from '../hooks/useServices';
import type { TestApp } from './launchApp';

export function renderWithServices<T>({ services }: TestApp, useHook: () => T) {
  return renderHook(useHook, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesProvider services={services}>{children}</ServicesProvider>
    ),
  }).result;
}
