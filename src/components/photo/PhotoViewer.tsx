import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { Gallery } from 'react-native-zoom-toolkit';

import { Screen } from '@/components/common/Screen';
import { SheetHeader } from '@/components/common/SheetHeader';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  label: string;
  paths: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

/** Returns "Receipts, 2 of 3", or `label` alone for a single photo. */
export function getPhotoLabel(label: string, index: number, photoCount: number): string {
  return photoCount === 1 ? label : `${label}, ${index + 1} of ${photoCount}`;
}

/** Shows photos full screen, with pinch zoom and swipe. It is open while mounted. */
export function PhotoViewer({ label, paths, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <Screen>
          <SheetHeader title={getPhotoLabel(label, activeIndex, paths.length)} onClose={onClose} />
          <View style={styles.gallery} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
            {layout && (
              <Gallery
                data={[...paths]}
                initialIndex={initialIndex}
                keyExtractor={(path) => path}
                onIndexChange={setActiveIndex}
                renderItem={(path, index) => (
                  <PhotoImage
                    path={path}
                    label={getPhotoLabel(label, index, paths.length)}
                    width={layout.width}
                    height={layout.height}
                    contentFit="contain"
                  />
                )}
              />
            )}
          </View>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  gallery: {
    flex: 1,
    overflow: 'hidden',
    marginTop: theme.spacing.sm,
    marginBottom: runtime.insets.bottom,
  },
}));
