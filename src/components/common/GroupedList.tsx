import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ListSection } from './listSections';
import { Section } from './Section';

interface GroupedListProps<Item> {
  /** An empty section is omitted. */
  sections: readonly ListSection<Item>[];
  /** Must be referentially stable, as must `sections` and `renderRow`, or every row re-renders. */
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The row at `index` of `section`, or the section's title at `TITLE_INDEX`. */
interface Cell<Item> {
  section: ListSection<Item>;
  index: number;
}

const TITLE_INDEX = -1;
/** FlashList would otherwise anchor the old first row and hide a row inserted above it. */
const SCROLL_ANCHORING = { disabled: true };
/** Fills a phone screen in one render pass. The default is two rows a pass. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

function flattenSections<Item>(sections: readonly ListSection<Item>[]): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  for (const section of sections) {
    if (section.items.length === 0) continue;
    for (let index = TITLE_INDEX; index < section.items.length; index++)
      cells.push({ section, index });
  }
  return cells;
}

function getCellType({ index }: Cell<unknown>): string {
  return index === TITLE_INDEX ? 'title' : 'row';
}

interface RowProps<Item> {
  item: Item;
  renderRow: (item: Item) => ReactNode;
}

function Row<Item>({ item, renderRow }: RowProps<Item>): ReactNode {
  return renderRow(item);
}

const MemoizedRow = memo(Row) as typeof Row;

/** A virtualized list whose sections look like titled cards. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
}: GroupedListProps<Item>): ReactNode {
  const cells = useMemo(() => flattenSections(sections), [sections]);

  const getCellKey = useCallback(
    ({ section, index }: Cell<Item>) => {
      const item = section.items[index];
      return item === undefined ? section.title : `${section.title}/${getKey(item)}`;
    },
    [getKey],
  );

  const renderCell: ListRenderItem<Cell<Item>> = useCallback(
    ({ item: { section, index } }) => {
      const item = section.items[index];
      if (item === undefined)
        return (
          <View style={styles.title}>
            <Section title={section.title} />
          </View>
        );
      const isLast = index === section.items.length - 1;
      return (
        <View style={styles.row(index === 0, isLast)}>
          <MemoizedRow item={item} renderRow={renderRow} />
        </View>
      );
    },
    [renderRow],
  );

  return (
    <FlashList
      data={cells}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      renderItem={renderCell}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      overrideProps={OVERRIDE_PROPS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  header: {
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    gap: theme.spacing.md,
  },
  title: {
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.sm,
  },
  row: (isFirst: boolean, isLast: boolean) => ({
    marginHorizontal: theme.spacing.lg,
    borderWidth: 1,
    borderTopWidth: isFirst ? 1 : 0,
    borderColor: theme.colors.border,
    borderTopLeftRadius: isFirst ? theme.radii.card : 0,
    borderTopRightRadius: isFirst ? theme.radii.card : 0,
    borderBottomLeftRadius: isLast ? theme.radii.card : 0,
    borderBottomRightRadius: isLast ? theme.radii.card : 0,
    backgroundColor: theme.colors.cardBackground,
  }),
  footer: {
    padding: theme.spacing.lg,
    paddingBottom: theme.spacing.lg + runtime.insets.bottom,
    gap: theme.spacing.md,
  },
}));
