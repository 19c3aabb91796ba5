import '@expo/metro-runtime';
import '@/constants/unistyles';

import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { type ReactNode, Suspense, use } from 'react';

import { AppRoot } from '@/AppRoot';
import { DevPanel } from './panel/DevPanel';
import { createBrowserDevice } from './standIns/browserDevice';

// A phone build links the icon font natively; a browser has to load it.
void loadAsync(
  'MaterialDesignIcons',
  require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
);

// react-native-web ignores thumbColor while a switch is on.
const SWITCH_THUMB_CSS = 'div:has(+ [role=switch]:checked) { background: #fff !important }';

const devicePromise = createBrowserDevice();

function Preview(): ReactNode {
  const device = use(devicePromise);
  return (
    <>
      <style>{SWITCH_THUMB_CSS}</style>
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
