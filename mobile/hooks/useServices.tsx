import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { AccountServices } from '../services/accountServices';
import type { Services } from '../services/createServices';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Each account has its own query client, so data hooks belong in screens that remount on sign-in. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const { resourceCache } = useStore(services.accountStore);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={resourceCache.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}

export function useAccountServices(): AccountServices {
  return useStore(useServices().accountStore);
}
