import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SheetHeader } from '@/components/common/SheetHeader';
import { closeScreen } from '@/hooks/navigation';
import { FormFooter } from './FormFooter';
import type { FormScreenProps } from './FormScreen';
import { SheetRouteContainer } from './SheetRouteContainer';

/** A short form for a route in app/(sheets)/. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  children,
  ...footerProps
}: FormScreenProps<Input, Output>): ReactNode {
  return (
    <SheetRouteContainer>
      <SheetHeader title={title} onClose={closeScreen} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <FormFooter {...footerProps} />
    </SheetRouteContainer>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
}));
