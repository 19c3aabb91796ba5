import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/device/deviceAdapters';
import type { NotificationPermission } from '@/device/reminderScheduler';
import { type FakeNotification, FakeReminderScheduler } from '@test/fakes/fakeReminderScheduler';

const STORAGE_KEY = 'preview-notifications';

type SchedulerState = Pick<
  FakeReminderScheduler,
  'permission' | 'hibernatesUnusedApps' | 'pending' | 'fired'
>;

const INITIAL_STATE: SchedulerState = {
  permission: 'undetermined',
  hibernatesUnusedApps: false,
  pending: [],
  fired: [],
};

function loadState(): SchedulerState {
  const text = localStorage.getItem(STORAGE_KEY);
  if (text === null) return INITIAL_STATE;
  return JSON.parse(text, (key, value) => (key === 'fireAt' ? new Date(value) : value));
}

/** Keeps the fake scheduler's state across a reload, and publishes it to the panel. */
export class BrowserReminderScheduler extends FakeReminderScheduler {
  readonly state = createStore(loadState);

  constructor(clock: Clock) {
    super(clock);
    this.updateState(this.state.getState());
  }

  updateState(fields: Partial<SchedulerState>): void {
    const { permission, hibernatesUnusedApps, pending, fired } = Object.assign(this, fields);
    this.state.setState({ permission, hibernatesUnusedApps, pending, fired });
    localStorage.setItem(STORAGE_KEY, JSON.stringify(this.state.getState()));
  }

  override async requestPermission(): Promise<NotificationPermission> {
    this.updateState({ permission: await super.requestPermission() });
    return this.permission;
  }

  protected override setPending(pending: FakeNotification[]): void {
    this.updateState({ pending });
  }
}
