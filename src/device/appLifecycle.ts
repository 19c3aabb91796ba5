import type { Unsubscribe } from '@/utils/subscriptions';

export type LifecycleEvent = 'foreground' | 'background';

export interface AppLifecycle {
  addListener(event: LifecycleEvent, listener: () => void): Unsubscribe;
}
