import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useSaveLock } from '@/components/form/useSaveLock';
import { InputFrame } from '@/components/input/InputFrame';
import { PhotoGallery } from './PhotoGallery';
import { THUMBNAIL_SIZE } from './PhotoImage';
import { type PhotoInputOptions, usePhotoInput } from './usePhotoInput';

interface PhotoInputProps extends PhotoInputOptions {
  label: string;
  maxCount: number;
  onRemove: (path: string) => void;
}

export function PhotoInput({
  label,
  paths,
  maxCount,
  onRemove,
  ...options
}: PhotoInputProps): ReactNode {
  const { isAdding, errorMessage, takePhoto, pickFromLibrary } = usePhotoInput({
    paths,
    ...options,
  });
  const remainingCount = maxCount - paths.length;
  useSaveLock(isAdding);

  return (
    <InputFrame
      label={label}
      hint={isAdding ? 'Adding…' : undefined}
      error={errorMessage ?? undefined}
    >
      <PhotoGallery label={label} paths={paths} onRemove={onRemove}>
        {remainingCount > 0 && (
          <>
            <Touchable
              aria-label="Take photo"
              disabled={isAdding}
              onPress={takePhoto}
              style={styles.addTile}
            >
              <Icon name="camera-outline" color="accent" size={26} />
            </Touchable>
            <Touchable
              aria-label="Choose from library"
              disabled={isAdding}
              onPress={() => pickFromLibrary(remainingCount)}
              style={styles.addTile}
            >
              <Icon name="image-outline" color="accent" size={26} />
            </Touchable>
          </>
        )}
      </PhotoGallery>
    </InputFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  addTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.colors.accent,
  },
}));
