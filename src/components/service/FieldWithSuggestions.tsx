import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { WrapRow } from '@/components/common/WrapRow';

interface FieldWithSuggestionsProps {
  field: ReactNode;
  /** Chips that fill in `field`. */
  children: ReactNode;
}

export function FieldWithSuggestions({ field, children }: FieldWithSuggestionsProps): ReactNode {
  return (
    <View style={styles.container}>
      {field}
      {Children.toArray(children).length > 0 && <WrapRow>{children}</WrapRow>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.sm },
}));
