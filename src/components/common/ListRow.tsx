import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useNarrowLayout } from '@/hooks/useNarrowLayout';
import { joinParts } from '@/utils/text';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const MAX_TITLE_LINE_COUNT = 3;

interface ListRowProps {
  title: string;
  icon?: IconName;
  /** A colored line under the title. */
  status?: { text: string; color: ColorName };
  subtitle?: string;
  /** Short text at the trailing edge, such as a cost. */
  value?: string;
  /** Non-interactive content at the trailing edge. Describe it in `accessibilityLabel`. */
  trailing?: ReactNode;
  /** Non-interactive content under the subtitle. Describe it in `accessibilityLabel`. */
  children?: ReactNode;
  /** A separate control beside the row. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Defaults to the title, status, subtitle and value, joined with commas. */
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, icon, status, subtitle, value, trailing, children, action, hasChevron, onPress } =
    props;
  const isCompact = useCompactLayout();
  const isNarrow = useNarrowLayout();
  const label = props.accessibilityLabel ?? joinParts([title, status?.text, subtitle, value], ', ');

  const content = (
    <>
      {icon && !isNarrow && <IconTile icon={icon} />}
      <View style={styles.body(isCompact)}>
        <View style={styles.lines(isCompact)}>
          <AppText variant="bodyStrong" numberOfLines={MAX_TITLE_LINE_COUNT}>
            {title}
          </AppText>
          {status && (
            <AppText variant="detailStrong" color={status.color}>
              {status.text}
            </AppText>
          )}
          {subtitle ? <Hint>{subtitle}</Hint> : null}
          {children}
        </View>
        {value ? <AppText variant="bodyStrong">{value}</AppText> : trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  return (
    <View style={styles.row(isCompact)}>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {action && <View style={styles.action(isCompact)}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isCompact: boolean) => ({ flexDirection: isCompact ? 'column' : 'row' }),
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  body: (isCompact: boolean) => ({
    flex: 1,
    flexDirection: isCompact ? 'column' : 'row',
    alignItems: isCompact ? 'stretch' : 'center',
    columnGap: theme.spacing.sm,
  }),
  lines: (isCompact: boolean) => ({ flex: isCompact ? undefined : 1, minWidth: '40%' }),
  action: (isCompact: boolean) => ({
    justifyContent: 'center',
    padding: theme.spacing.md,
    paddingLeft: isCompact ? theme.spacing.md : 0,
    paddingTop: isCompact ? 0 : theme.spacing.md,
  }),
}));
