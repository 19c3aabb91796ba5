import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SheetHeader } from '@/components/common/SheetHeader';
import { closeScreen } from '@/hooks/navigation';
import { FormFooter } from './FormFooter';
import type { FormScreenProps } from './FormScreen';

/** A short form for a `formSheet` route. The native sheet takes the height of this content. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  children,
  ...footerProps
}: FormScreenProps<Input, Output>): ReactNode {
  return (
    <View collapsable={false} style={styles.sheet}>
      <SheetHeader title={title} onClose={closeScreen} />
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <FormFooter {...footerProps} />
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  sheet: {
    maxHeight: runtime.screen.height - runtime.insets.top - runtime.insets.ime - theme.spacing.lg,
    backgroundColor: theme.colors.screenBackground,
  },
  content: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
}));
