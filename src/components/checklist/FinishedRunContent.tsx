import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { Icon } from '@/components/common/Icon';
import { ScreenScrollView } from '@/components/common/Screen';
import type { FinishedRun } from '@/domain/checklist/checklistRuns';
import { joinParts } from '@/utils/text';
import { RunProgressCard } from './RunProgressCard';

interface FinishedRunContentProps {
  run: FinishedRun;
}

export function FinishedRunContent({ run }: FinishedRunContentProps): ReactNode {
  return (
    <ScreenScrollView>
      <RunProgressCard run={run} />
      <Card>
        {run.items.map(({ text, done, note }, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={joinParts([text, done ? 'Done' : 'Not done', note], ', ')}
            style={styles.row}
          >
            <Icon name={done ? 'check' : 'minus'} color={done ? 'accent' : 'statusDueSoon'} />
            <View style={styles.lines}>
              <AppText>{text}</AppText>
              {!done && (
                <AppText variant="detailStrong" color="statusDueSoon">
                  Not done
                </AppText>
              )}
              {note !== '' && <Hint>“{note}”</Hint>}
            </View>
          </View>
        ))}
      </Card>
      <Hint align="center">A finished run can’t be changed.</Hint>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  lines: { flex: 1 },
}));
