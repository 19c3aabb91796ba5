import { router } from 'expo-router';

/** Closes the current screen. A screen with no history, such as a deep link, returns to the Garage. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
