import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { RECORD_CATEGORIES } from '@/domain/backup/recordCounts';
import type { GarageRecords } from '@/domain/garage';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useFormatter } from '@/hooks/useServices';
import { joinParts } from '@/utils/text';

interface RecordCountTableProps {
  /** A single column needs no `title`. */
  columns: { title?: string; records: GarageRecords }[];
}

export function RecordCountTable({ columns }: RecordCountTableProps): ReactNode {
  const formatter = useFormatter();
  const hasTitles = columns.some((column) => column.title);
  const isStacked = useCompactLayout() && hasTitles;

  return (
    <Card>
      {hasTitles && !isStacked && (
        <View aria-hidden style={styles.row(false)}>
          <View style={styles.label(false)} />
          {columns.map(({ title }) => (
            <View key={title} style={styles.cell}>
              <Hint align="right">{title}</Hint>
            </View>
          ))}
        </View>
      )}
      {RECORD_CATEGORIES.map(({ label, getCount }) => {
        const counts = columns.map(({ records }) => formatter.formatNumber(getCount(records)));
        const titledCounts = columns.map(({ title }, index) =>
          joinParts([title, counts[index]], ': '),
        );
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[label, ...titledCounts].join(', ')}
            style={styles.row(isStacked)}
          >
            <AppText style={styles.label(isStacked)}>{label}</AppText>
            {isStacked
              ? titledCounts.map((text) => <Hint key={text}>{text}</Hint>)
              : counts.map((count, index) => (
                  <AppText key={index} variant="bodyStrong" align="right" style={styles.cell}>
                    {count}
                  </AppText>
                ))}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    columnGap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  }),
  label: (isStacked: boolean) => ({ flex: isStacked ? undefined : 5 }),
  cell: { flex: 3 },
}));
