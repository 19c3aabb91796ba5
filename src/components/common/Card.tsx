import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface CardProps {
  children: ReactNode;
}

/** A bordered group with a divider between its direct children, which are rows or `CardContent`. */
export function Card({ children }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** Padded content inside a `Card`. */
export function CardContent({ children }: CardProps): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.cardBackground,
  },
  divider: { height: 1, backgroundColor: theme.colors.border },
  content: { padding: theme.spacing.md, gap: theme.spacing.md },
}));
