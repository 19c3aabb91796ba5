import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface ColumnsProps {
  children: ReactNode;
  /** In points at the default text size. */
  minColumnWidth?: number;
}

/** Lays out fields or buttons in equal columns, wrapping on a narrow screen or with large text. */
export function Columns({ children, minColumnWidth = 136 }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.column(minColumnWidth * fontScale)}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.md },
  column: (flexBasis: number) => ({ flexGrow: 1, flexShrink: 1, flexBasis }),
}));
