import '@expo/metro-runtime';
import '@/constants/unistyles';

import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';

import { AppRoot } from '@/AppRoot';
import { DevPanel } from './panel/DevPanel';
import { createBrowserDevice } from './standIns/browserDevice';

const devicePromise = createBrowserDevice();

function Preview(): ReactNode {
  const device = use(devicePromise);
  return (
    <>
      <AppRoot adapters={device} />
      <DevPanel device={device} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
