import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { Toaster } from 'sonner-native';

import { Icon } from '@/components/common/Icon';

const TOAST_DURATION_MS = 2500;

export function AppToaster(): ReactNode {
  const { colors, radii, sizes, spacing, typography } = useUnistyles().theme;
  // A toast intercepts touches, so it stays between the header's outer buttons.
  const sideInset = spacing.sm + sizes.touchTarget;
  return (
    <Toaster
      position="top-center"
      positionerStyle={{ left: sideInset, right: sideInset, width: 'auto' }}
      // The iOS overlay is modal for VoiceOver, which could then reach nothing but the toast.
      fullWindowOverlay={false}
      duration={TOAST_DURATION_MS}
      visibleToasts={1}
      icons={{
        success: <Icon name="check-circle" color="accent" />,
        error: <Icon name="alert-circle" color="danger" />,
      }}
      toastOptions={{
        style: {
          marginHorizontal: 0,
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
