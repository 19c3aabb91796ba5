import { AppState } from 'react-native';

import type { AppLifecycle, LifecycleEvent } from '../appLifecycle';

const APP_STATES: Record<LifecycleEvent, string> = {
  foreground: 'active',
  background: 'background',
};

export const nativeLifecycle: AppLifecycle = {
  addListener(event, listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === APP_STATES[event]) listener();
    });
    return () => subscription.remove();
  },
};
