import { createContext, useContext } from 'react';

import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { AppServices } from '@/lib/appServices';
import type { Formatter } from '@/utils/formatter';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor.');
  return services;
}

export function useAdapters(): DeviceAdapters {
  return useServices().adapters;
}

export function useFormatter(): Formatter {
  return useServices().formatter;
}
