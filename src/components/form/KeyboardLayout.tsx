import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { ScreenContent } from '@/components/common/Screen';

interface KeyboardLayoutProps {
  children: ReactNode;
  /** A `ScreenFooter`. */
  footer: ReactNode;
}

/** Keeps `footer` above the keyboard and scrolls the focused input clear of both. */
export function KeyboardLayout({ children, footer }: KeyboardLayoutProps): ReactNode {
  const { theme, rt: runtime } = useUnistyles();
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the bottom inset, so the footer moves down by that much.
  const bottomInset = runtime.insets.bottom;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + theme.spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <ScreenContent>{children}</ScreenContent>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}
