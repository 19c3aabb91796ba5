import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { SheetOverlay } from '@/components/common/SheetOverlay';
import { closeScreen } from '@/hooks/navigation';

/**
 * Android's `formSheet` hides on a downward swipe even when the route's removal is prevented, so
 * "Keep editing" would leave an invisible form. iOS resolves SheetRouteContainer.ios.tsx instead.
 */
export const SHEET_ROUTE_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

const FILL_STYLE = { flex: 1 };

interface SheetRouteContainerProps {
  children: ReactNode;
}

/** The root view of a route presented with `SHEET_ROUTE_OPTIONS`. */
export function SheetRouteContainer({ children }: SheetRouteContainerProps): ReactNode {
  const { insets } = useUnistyles().rt;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset that the footer includes.
      keyboardVerticalOffset={-insets.bottom}
      style={FILL_STYLE}
    >
      <SheetOverlay onClose={closeScreen}>{children}</SheetOverlay>
    </KeyboardAvoidingView>
  );
}
