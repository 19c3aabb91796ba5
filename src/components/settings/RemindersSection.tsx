import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { SelectRow } from '@/components/input/Select';
import { useHibernationDialog } from '@/components/reminder/useHibernationDialog';
import type { NotificationPermission } from '@/device/reminderScheduler';
import { useTextContext } from '@/hooks/useGarage';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useAdapters } from '@/hooks/useServices';
import { useSettingsUpdate } from './useSettingsUpdate';

const PERMISSION_LABELS: Record<NotificationPermission, string> = {
  granted: 'On',
  denied: 'Off',
  undetermined: 'Not on yet',
};

export function RemindersSection(): ReactNode {
  const { formatter, settings } = useTextContext();
  const { reminderScheduler } = useAdapters();
  const { permission, action } = useNotificationPermission();
  const saveSettings = useSettingsUpdate();
  const showHibernationDialog = useHibernationDialog();
  const hourOptions = Array.from({ length: 24 }, (_, hour) => ({
    value: hour,
    label: formatter.formatHour(hour),
  }));

  return (
    <Section title="Reminders">
      <Card>
        <ListRow
          icon="bell-outline"
          title="Notifications"
          subtitle={permission ? PERMISSION_LABELS[permission] : undefined}
          action={<Button {...action} variant="outline" isSmall />}
        />
        <SelectRow
          icon="clock-outline"
          label="Remind me around"
          options={hourOptions}
          value={settings.reminderHour}
          onChange={(reminderHour) => saveSettings({ reminderHour })}
        />
        {reminderScheduler.hibernatesUnusedApps && (
          <ListRow
            icon="sleep-off"
            title="Keep reminders in the off-season"
            subtitle="Android pauses apps left unused for months"
            hasChevron
            onPress={() => void showHibernationDialog()}
          />
        )}
      </Card>
    </Section>
  );
}
