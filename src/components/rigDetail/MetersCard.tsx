import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { IconButton } from '@/components/common/IconButton';
import {
  describeRigMeters,
  formatConversion,
  getMeterLabel,
  getMeterUnit,
} from '@/domain/meter/meterText';
import { getMeterKinds, getRigMeters } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useGarage, useTextContext } from '@/hooks/useGarage';
import { useNarrowLayout } from '@/hooks/useNarrowLayout';

interface MetersCardProps {
  rig: Rig;
}

export function MetersCard({ rig }: MetersCardProps): ReactNode {
  const { meterReadings } = useGarage('meterReadings');
  const textContext = useTextContext();
  const isCompact = useCompactLayout();
  const isNarrow = useNarrowLayout();
  const meters = getRigMeters(meterReadings, rig);
  const openMeterSheet = (): void => router.navigate(`/meters/${rig.id}`);
  const iconButton = (
    <IconButton icon="speedometer" label="Update meters" onPress={openMeterSheet} />
  );

  const figures = getMeterKinds(rig).map((meterKind) => {
    const label = getMeterLabel(rig, meterKind);
    const unit = getMeterUnit(rig, meterKind);
    const value = meters[meterKind];
    if (value === null) return <Figure key={meterKind} label={label} value="–" />;
    return (
      <Figure
        key={meterKind}
        label={label}
        value={textContext.formatter.formatNumber(value)}
        unit={unit}
        note={formatConversion(value, unit, textContext)}
      />
    );
  });

  return (
    <View style={styles.container}>
      <Card>
        {/* The card does not scroll, so with large text it shrinks to one line. */}
        {isCompact ? (
          <View style={styles.compactRow}>
            <AppText variant="detailStrong">{describeRigMeters(rig, meters, textContext)}</AppText>
            {iconButton}
          </View>
        ) : (
          <View style={styles.row}>
            <View style={styles.figures}>{figures}</View>
            {isNarrow ? (
              iconButton
            ) : (
              <Button label="Update meters" variant="outline" isSmall onPress={openMeterSheet} />
            )}
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
  },
  compactRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: theme.spacing.md,
  },
  figures: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.lg },
}));
