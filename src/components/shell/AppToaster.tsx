import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/common/Icon';

const TOAST_DURATION_MS = 2500;

export function AppToaster(): ReactNode {
  const { colors, radii, typography } = useUnistyles().theme;
  return (
    <Toaster
      position="top-center"
      duration={TOAST_DURATION_MS}
      visibleToasts={1}
      icons={{
        success: <Icon name="check-circle" color="accent" />,
        error: <Icon name="alert-circle" color="danger" />,
      }}
      toastOptions={{
        style: {
          backgroundColor: colors.cardBackground,
          borderColor: colors.border,
          borderWidth: 1,
          borderRadius: radii.card,
        },
        titleStyle: { ...typography.bodyStrong, fontWeight: undefined, color: colors.primaryText },
      }}
    />
  );
}
