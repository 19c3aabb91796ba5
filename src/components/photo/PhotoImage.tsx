import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/common/Icon';
import { toDocumentLocation } from '@/device/fileStore';
import { useAdapters } from '@/hooks/useServices';

export const THUMBNAIL_SIZE = 72;

interface PhotoImageProps {
  path: string;
  label: string;
  width: number;
  height: number;
  contentFit?: 'cover' | 'contain';
}

/** Shows the stored photo at `path`, or a placeholder if its file is missing. */
export function PhotoImage({
  path,
  label,
  width,
  height,
  contentFit = 'cover',
}: PhotoImageProps): ReactNode {
  const { files } = useAdapters();
  const [missingPath, setMissingPath] = useState<string | null>(null);

  if (missingPath === path) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label} is missing`}
        style={styles.placeholder(width, height)}
      >
        <Icon name="image-off-outline" size={28} />
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri: files.getUri(toDocumentLocation(path)) }}
      contentFit={contentFit}
      // A disk cache would keep a copy of the photo after its record is deleted.
      cachePolicy="memory"
      onError={() => setMissingPath(path)}
      style={{ width, height }}
    />
  );
}

interface PhotoThumbnailProps {
  path: string;
  label: string;
  size?: number;
}

export function PhotoThumbnail({
  size = THUMBNAIL_SIZE,
  ...imageProps
}: PhotoThumbnailProps): ReactNode {
  return (
    <View style={styles.thumbnail}>
      <PhotoImage {...imageProps} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  placeholder: (width: number, height: number) => ({
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  thumbnail: {
    overflow: 'hidden',
    borderRadius: theme.radii.control,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.controlBackground,
  },
}));
