import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { PhotoThumbnail } from './PhotoImage';
import { getPhotoLabel, PhotoViewer } from './PhotoViewer';

interface PhotoGalleryProps {
  label: string;
  paths: readonly string[];
  thumbnailSize?: number;
  /** Adds a remove button under each thumbnail. */
  onRemove?: (path: string) => void;
  /** Extra tiles after the thumbnails. */
  children?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGallery({
  label,
  paths,
  thumbnailSize,
  onRemove,
  children,
}: PhotoGalleryProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View style={styles.tiles}>
      {paths.map((path, index) => {
        const photoLabel = getPhotoLabel(label, index, paths.length);
        return (
          <View key={path}>
            <Touchable aria-label={`View ${photoLabel}`} onPress={() => setOpenIndex(index)}>
              <PhotoThumbnail path={path} label={photoLabel} size={thumbnailSize} />
            </Touchable>
            {onRemove && (
              <IconButton
                icon="trash-can-outline"
                color="secondaryText"
                label={`Remove ${photoLabel}`}
                onPress={() => onRemove(path)}
              />
            )}
          </View>
        );
      })}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          label={label}
          paths={paths}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: theme.spacing.sm,
  },
}));
