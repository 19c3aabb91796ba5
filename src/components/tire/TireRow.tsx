import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Hint } from '@/components/common/Hint';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { summarizePressure } from '@/domain/tire/pressureSummary';
import type { TireStatus } from '@/domain/tire/tireStatus';
import { describeAgeWarning, formatDotDate, formatTireAge } from '@/domain/tire/tireText';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';
import { PRESSURE_COLORS } from './pressureColors';

interface TireRowProps {
  status: TireStatus;
  /** The tire's last check, if it differs from the one in the section's title. */
  lastCheck: string | null;
}

export function TireRow({ status, lastCheck }: TireRowProps): ReactNode {
  const { tire, ageYears, pressureLevel } = status;
  const textContext = useTextContext();
  const isCompact = useCompactLayout();
  const align = isCompact ? 'auto' : 'right';
  const subtitle = joinParts([formatDotDate(tire), formatTireAge(ageYears, textContext)]);
  const ageWarning = describeAgeWarning(status, textContext);
  const { value, comparison, otherReading } = summarizePressure(status, textContext);
  const warningColor = PRESSURE_COLORS[pressureLevel];

  return (
    <ListRow
      icon="tire"
      title={tire.position}
      subtitle={subtitle}
      accessibilityLabel={joinParts(
        [tire.position, subtitle, ageWarning, value, comparison, otherReading, lastCheck],
        ', ',
      )}
      onPress={() => router.navigate(`/tires/${tire.id}`)}
      trailing={
        <View style={styles.pressure(isCompact)}>
          <AppText variant="title" color={warningColor} align={align}>
            {value ?? '–'}
          </AppText>
          <AppText variant="detail" color={warningColor ?? 'secondaryText'} align={align}>
            {comparison}
          </AppText>
        </View>
      }
    >
      {otherReading && <Hint>{otherReading}</Hint>}
      {lastCheck && <Hint>{lastCheck}</Hint>}
      {ageWarning && (
        <View style={styles.ageWarning}>
          <Pill label={ageWarning} icon="alert-circle" color="statusOverdue" />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  pressure: (isCompact: boolean) => ({ maxWidth: isCompact ? '100%' : '42%' }),
  ageWarning: { paddingTop: theme.spacing.xs },
}));
