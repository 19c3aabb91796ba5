export { AppShell as default } from '@/components/shell/AppShell';
export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/RenderErrorScreen';

// Keeps the Garage under any screen that a link opens.
export const unstable_settings = { anchor: 'index' };
