import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Pill, type PillProps } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail, THUMBNAIL_SIZE } from '@/components/photo/PhotoImage';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import { describeRigMeters } from '@/domain/meter/meterText';
import { getRigMeters } from '@/domain/meter/rigMeters';
import { type Rig, RIG_TYPE_LABELS } from '@/domain/rig/rig';
import { useGarage, useTextContext } from '@/hooks/useGarage';
import { useNarrowLayout } from '@/hooks/useNarrowLayout';
import { joinParts } from '@/utils/text';

interface RigCardProps {
  rig: Rig;
  pills: PillProps[];
}

export function RigCard({ rig, pills }: RigCardProps): ReactNode {
  const { meterReadings } = useGarage('meterReadings');
  const textContext = useTextContext();
  const isNarrow = useNarrowLayout();

  const meters = getRigMeters(meterReadings, rig);
  const subtitle = joinParts([
    RIG_TYPE_LABELS[rig.type],
    describeRigMeters(rig, meters, textContext),
  ]);
  const thumbnail = rig.photoUri ? (
    <PhotoThumbnail path={rig.photoUri} label="Rig photo" />
  ) : (
    <IconTile icon={RIG_TYPE_ICONS[rig.type]} size={THUMBNAIL_SIZE} />
  );

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          aria-label={[rig.name, subtitle, ...pills.map((pill) => pill.label)].join(', ')}
          onPress={() => router.navigate(`/rigs/${rig.id}`)}
          style={styles.summary}
        >
          {!isNarrow && thumbnail}
          <View style={styles.details}>
            <View>
              <AppText variant="title" numberOfLines={3}>
                {rig.name}
              </AppText>
              <Hint>{subtitle}</Hint>
            </View>
            <View style={styles.pills}>
              {pills.map((pill) => (
                <Pill key={pill.label} {...pill} />
              ))}
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="speedometer"
          label={`Update meters for ${rig.name}`}
          hasBorder
          onPress={() => router.navigate(`/meters/${rig.id}`)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    paddingRight: theme.spacing.xs,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs },
  details: { flex: 1, gap: theme.spacing.xs },
}));
