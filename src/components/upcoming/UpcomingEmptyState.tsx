import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import type { Trip } from '@/domain/trip/trip';

interface UpcomingEmptyStateProps {
  trip: Trip | null;
}

export function UpcomingEmptyState({ trip }: UpcomingEmptyStateProps): ReactNode {
  if (trip === null) {
    return (
      <EmptyState
        icon="calendar-clock"
        title="No tasks yet"
        message="Open a rig in the Garage and add its tasks. They are listed here as they come due."
      />
    );
  }
  if (trip.rigIds.length === 0) {
    return (
      <EmptyState icon="rv-truck" title="No rig chosen" message="Choose the rigs on this trip." />
    );
  }
  return (
    <EmptyState
      icon="clipboard-text-search-outline"
      title="Nothing to list for this trip"
      message="No task you’ve added comes due before you’re back, and no tire has a warning."
    />
  );
}
