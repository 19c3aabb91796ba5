import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Renders nothing unless the permission is missing or the system refused a reminder. */
export function ReminderBanner(): ReactNode {
  const { permission, hasSchedulingFailure, action } = useNotificationPermission();
  if (permission === null || (permission === 'granted' && !hasSchedulingFailure)) return null;

  const message =
    permission === 'granted'
      ? 'Your phone didn’t accept some reminders. Chockbook will try again when you next open it.'
      : 'Notifications are off, so you won’t get reminders. What’s due still shows here.';
  return (
    <Banner icon="bell-off-outline" color="statusDueSoon" message={message}>
      <Button {...action} variant="outline" isSmall />
    </Banner>
  );
}
