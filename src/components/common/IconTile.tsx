import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';

const GLYPH_TO_TILE_RATIO = 0.56;

interface IconTileProps {
  icon: IconName;
  size?: number;
}

export function IconTile({ icon, size = 40 }: IconTileProps): ReactNode {
  return (
    <View style={styles.tile(size)}>
      <Icon name={icon} size={Math.round(size * GLYPH_TO_TILE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.controlBackground,
  }),
}));
