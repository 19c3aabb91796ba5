import type { CSSProperties, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { NotificationPermission } from '@/device/reminderScheduler';
import { toCalendarDate } from '@/utils/calendarDate';
import type { BrowserDevice } from '../standIns/browserDevice';
import { previewState } from '../standIns/previewState';
import { NotificationList } from './NotificationList';
import { eraseDevice, loadSampleGarage, setDeviceDate } from './panelActions';

const PERMISSIONS: NotificationPermission[] = ['undetermined', 'granted', 'denied'];

interface DevPanelProps {
  device: BrowserDevice;
}

/** Controls the simulated phone. It is plain HTML, outside the app's screens. */
export function DevPanel({ device }: DevPanelProps): ReactNode {
  const scheduler = device.reminderScheduler;
  const { permission, hibernatesUnusedApps, pending, fired } = useStore(scheduler.state);
  const { isCameraAllowed } = useStore(previewState);

  function setPermission(value: string): void {
    scheduler.updateState({ permission: value as NotificationPermission });
    device.lifecycle.emitEvent('foreground');
  }

  return (
    <details id="dev-panel" style={PANEL_STYLE}>
      <summary style={{ cursor: 'pointer', fontSize: 11 }}>Dev panel</summary>
      <div style={{ display: 'grid', gap: 8, width: 280, padding: '8px 0' }}>
        <button onClick={() => void loadSampleGarage(device)}>Load sample garage</button>
        <button onClick={() => void eraseDevice(device)}>Erase everything</button>
        <form action={(formData) => setDeviceDate(device, String(formData.get('date')))}>
          <label>
            Device clock{' '}
            <input
              name="date"
              type="date"
              required
              defaultValue={toCalendarDate(device.clock.getNow())}
            />
          </label>{' '}
          <button>Set clock</button>
        </form>
        <label>
          Notification permission{' '}
          <select value={permission} onChange={({ target }) => setPermission(target.value)}>
            {PERMISSIONS.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={isCameraAllowed}
            onChange={({ target }) => previewState.setState({ isCameraAllowed: target.checked })}
          />{' '}
          Camera permission
        </label>
        <label>
          <input
            type="checkbox"
            checked={hibernatesUnusedApps}
            onChange={({ target }) =>
              scheduler.updateState({ hibernatesUnusedApps: target.checked })
            }
          />{' '}
          Hibernates unused apps, as Android does
        </label>
        <NotificationList
          title="Fired reminders"
          notifications={fired}
          onTap={(notification) => scheduler.tapNotification(notification)}
        />
        <NotificationList title="Pending reminders" notifications={pending} />
      </div>
    </details>
  );
}

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: '50%',
  transform: 'translateX(-50%)',
  zIndex: 10_000,
  maxHeight: '80vh',
  overflowY: 'auto',
  padding: '0 8px',
  borderRadius: '0 0 6px 6px',
  background: '#FFE9A8',
  color: '#171B1E',
  font: '13px sans-serif',
};
