import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { openServiceForm } from './serviceNavigation';

interface LogServiceButtonProps {
  rigId: string;
  taskIds?: readonly string[];
}

export function LogServiceButton({ rigId, taskIds }: LogServiceButtonProps): ReactNode {
  return (
    <Button
      label="Log service"
      icon="wrench-outline"
      onPress={() => openServiceForm(rigId, taskIds)}
    />
  );
}
