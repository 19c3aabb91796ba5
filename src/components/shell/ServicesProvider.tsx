import { type ReactNode, useEffect } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { type AppServices, startAppServices } from '@/lib/appServices';

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  useEffect(() => startAppServices(services), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
