import { ExpoRoot } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ServicesProvider } from '@/components/shell/ServicesProvider';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { createAppServices } from '@/lib/appServices';

const routes = require.context('../app', true, /\.tsx$/);

interface AppRootProps {
  adapters: DeviceAdapters;
}

export function AppRoot({ adapters }: AppRootProps): ReactNode {
  const [services] = useState(() => createAppServices(adapters));
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
