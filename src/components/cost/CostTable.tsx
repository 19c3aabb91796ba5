import type { ReactNode } from 'react';
import { type CellRendererProps, FlatList, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import type { TextVariant } from '@/constants/theme';
import type { CostCell, CostColumns } from '@/domain/cost/costTable';
import { describeTotals } from '@/domain/cost/costText';
import { useTextContext } from '@/hooks/useGarage';
import { Amounts } from './Amounts';

const NAME_LINE_COUNT = 2;
const INITIAL_COLUMN_COUNT = 4;
/** In viewport widths. */
const WINDOW_SIZE = 5;

function getCellVariant({ rigId }: CostCell): TextVariant {
  return rigId === null ? 'detailStrong' : 'detail';
}

/** Lets a few columns grow to the width of the card. */
function ColumnFrame({ children, onLayout }: CellRendererProps<unknown>): ReactNode {
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {children}
    </View>
  );
}

interface CostTableProps {
  columns: CostColumns;
}

/** A row per rig and a column per year. The years scroll horizontally beside the fixed names. */
export function CostTable({ columns }: CostTableProps): ReactNode {
  const textContext = useTextContext();
  const { fontScale } = useWindowDimensions();
  const [{ cells: allTimeCells }] = columns;

  // Each column is a separate view, so a row needs an explicit height. Its all-time cell has
  // every currency of the row and is therefore the tallest.
  function getLineCount(rowIndex: number): number {
    return Math.max(NAME_LINE_COUNT, allTimeCells[rowIndex]?.totals.length ?? 0);
  }

  return (
    <Card>
      <View style={styles.table}>
        <View aria-hidden style={styles.nameColumn}>
          <View style={styles.header}>
            <Hint>Rig</Hint>
          </View>
          {allTimeCells.map((cell, rowIndex) => (
            <View key={cell.rigId} style={styles.cell(getLineCount(rowIndex), fontScale)}>
              <AppText variant="detailStrong" numberOfLines={NAME_LINE_COUNT}>
                {cell.rowLabel}
              </AppText>
            </View>
          ))}
        </View>
        <FlatList
          horizontal
          tabIndex={0}
          persistentScrollbar
          contentContainerStyle={styles.fill}
          data={columns}
          keyExtractor={({ label }) => label}
          initialNumToRender={INITIAL_COLUMN_COUNT}
          windowSize={WINDOW_SIZE}
          CellRendererComponent={ColumnFrame}
          renderItem={({ item: { label, cells } }) => (
            <>
              <View aria-hidden style={styles.header}>
                <Hint align="right">{label}</Hint>
              </View>
              {cells.map((cell, rowIndex) => (
                <View
                  key={cell.rigId}
                  accessible
                  role="group"
                  aria-label={describeTotals(
                    `${cell.rowLabel}, ${label}`,
                    cell.totals,
                    textContext,
                  )}
                  style={styles.cell(getLineCount(rowIndex), fontScale)}
                >
                  {cell.totals.length > 0 ? (
                    <Amounts totals={cell.totals} variant={getCellVariant(cell)} align="right" />
                  ) : (
                    <Hint align="right">–</Hint>
                  )}
                </View>
              ))}
            </>
          )}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  table: { flexDirection: 'row' },
  nameColumn: { maxWidth: '38%', borderRightWidth: 1, borderRightColor: theme.colors.border },
  fill: { flexGrow: 1 },
  header: { padding: theme.spacing.md },
  cell: (lineCount: number, fontScale: number) => ({
    height: lineCount * theme.typography.detail.lineHeight * fontScale + theme.spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  }),
}));
