import type { AppLifecycle, LifecycleEvent } from '@/device/appLifecycle';
import type { Unsubscribe } from '@/utils/subscriptions';

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = {
    foreground: new Set<() => void>(),
    background: new Set<() => void>(),
  };

  addListener(event: LifecycleEvent, listener: () => void): Unsubscribe {
    this.listeners[event].add(listener);
    return () => this.listeners[event].delete(listener);
  }

  emitEvent(event: LifecycleEvent): void {
    this.listeners[event].forEach((listener) => listener());
  }
}
