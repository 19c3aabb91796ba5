import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

interface ErrorTextProps {
  message: string | null | undefined;
  align?: 'center';
}

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message, align }: ErrorTextProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="detailStrong" color="danger" align={align}>
      {message}
    </AppText>
  );
}
