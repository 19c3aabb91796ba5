import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Card, CardContent } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { ChecklistRun } from '@/domain/checklist/checklist';
import { countDoneItems } from '@/domain/checklist/checklistRuns';
import { describeRunDate } from '@/domain/checklist/checklistText';
import { useFormatter } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface RunProgressCardProps {
  run: ChecklistRun;
}

export function RunProgressCard({ run }: RunProgressCardProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const doneCount = countDoneItems(run);
  const itemCount = run.items.length;

  return (
    <Card>
      <CardContent>
        <View style={styles.summary}>
          <AppText variant="figure">
            {doneCount}
            <Hint> of {itemCount} done</Hint>
          </AppText>
          <Hint>{describeRunDate(run, today, formatter)}</Hint>
        </View>
        <ProgressBar fraction={itemCount === 0 ? 0 : doneCount / itemCount} />
      </CardContent>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
}));
