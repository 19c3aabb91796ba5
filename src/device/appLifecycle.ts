export type LifecycleEvent = 'foreground' | 'background';

export type Unsubscribe = () => void;

export interface AppLifecycle {
  addListener(event: LifecycleEvent, listener: () => void): Unsubscribe;
}
