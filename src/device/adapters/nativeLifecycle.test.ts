import { AppState } from 'react-native';

import { nativeLifecycle } from './nativeLifecycle';

it.each([
  ['foreground', 'active', 1],
  ['foreground', 'background', 0],
  ['background', 'background', 1],
  ['background', 'inactive', 0],
])('calls a %s listener for app state "%s" %i times', (event, appState, expectedCount) => {
  const listener = jest.fn();
  nativeLifecycle.addListener(event, listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleChange(appState);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
