import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useUnistyles } from 'react-native-unistyles';

import { ScreenContent } from '@/components/common/Screen';

interface KeyboardFooterLayoutProps {
  /** Renders a keyboard-aware scroll view with the given props. */
  children: (scrollProps: {
    bottomOffset: number;
    keyboardShouldPersistTaps: 'handled';
  }) => ReactNode;
  /** A `ScreenFooter`. */
  footer: ReactNode;
}

/** Keeps `footer` above the keyboard and the focused input clear of both. */
export function KeyboardFooterLayout({ children, footer }: KeyboardFooterLayoutProps): ReactNode {
  const { theme, rt: runtime } = useUnistyles();
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the bottom inset, so the footer moves down by that much.
  const bottomInset = runtime.insets.bottom;
  const bottomOffset = footerHeight - bottomInset + theme.spacing.xxl;

  return (
    <>
      {children({ bottomOffset, keyboardShouldPersistTaps: 'handled' })}
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}

interface KeyboardLayoutProps {
  children: ReactNode;
  footer: ReactNode;
}

/** A `KeyboardFooterLayout` around ordinary screen content. */
export function KeyboardLayout({ children, footer }: KeyboardLayoutProps): ReactNode {
  return (
    <KeyboardFooterLayout footer={footer}>
      {(scrollProps) => (
        <KeyboardAwareScrollView {...scrollProps}>
          <ScreenContent>{children}</ScreenContent>
        </KeyboardAwareScrollView>
      )}
    </KeyboardFooterLayout>
  );
}
