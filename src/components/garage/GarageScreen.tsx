import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { IconButton } from '@/components/common/IconButton';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { useGarage } from '@/hooks/useGarage';
import { EmptyGarage } from './EmptyGarage';
import { GarageList } from './GarageList';

export function GarageScreen(): ReactNode {
  const { rigs } = useGarage('rigs');
  const hasRigs = rigs.length > 0;

  return (
    <Screen>
      <View style={styles.header}>
        <AppText role="heading" variant="screenTitle">
          Garage
        </AppText>
        {hasRigs && (
          <IconButton
            icon="plus"
            label="Add rig"
            hasBorder
            onPress={() => router.navigate('/rigs/new')}
          />
        )}
      </View>
      {hasRigs ? <GarageList rigs={rigs} /> : <EmptyGarage />}
      <ScreenFooter>
        <Columns>
          {hasRigs && (
            <Button
              label="Upcoming"
              icon="calendar-clock"
              variant="secondary"
              onPress={() => router.navigate('/upcoming')}
            />
          )}
          <Button
            label="Settings"
            icon="cog-outline"
            variant="secondary"
            onPress={() => router.navigate('/settings')}
          />
        </Columns>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
  },
}));
