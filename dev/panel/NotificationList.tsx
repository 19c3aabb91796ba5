import type { ReactNode } from 'react';

import type { FakeNotification } from '@test/fakes/fakeReminderScheduler';

interface NotificationListProps {
  title: string;
  notifications: FakeNotification[];
  onTap?: (notification: FakeNotification) => void;
}

export function NotificationList({
  title,
  notifications,
  onTap,
}: NotificationListProps): ReactNode {
  const sortedNotifications = [...notifications].sort(
    (left, right) => left.fireAt.getTime() - right.fireAt.getTime(),
  );
  return (
    <section aria-label={title}>
      <strong>
        {title} ({notifications.length})
      </strong>
      <ul style={{ margin: 0, paddingLeft: 16 }}>
        {sortedNotifications.map((notification, index) => (
          <li key={index}>
            {notification.fireAt.toLocaleString()}: {notification.title}. {notification.body}{' '}
            {onTap && <button onClick={() => onTap(notification)}>Tap</button>}
          </li>
        ))}
      </ul>
    </section>
  );
}
