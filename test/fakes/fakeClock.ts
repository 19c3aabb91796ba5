import type { Clock } from '@/device/deviceAdapters';

export class FakeClock implements Clock {
  constructor(public now: Date) {}

  getNow(): Date {
    return this.now;
  }
}
