import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { PhotoGallery } from '@/components/photo/PhotoGallery';
import type { Rig } from '@/domain/rig/rig';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { listLinkedTasks, listReceipts } from '@/domain/service/serviceRecords';
import { useGarage } from '@/hooks/useGarage';
import { DeleteServiceButton } from './DeleteServiceButton';
import { LinkedTaskCard } from './LinkedTaskCard';
import { ServiceDetailCard } from './ServiceDetailCard';

const RECEIPT_THUMBNAIL_SIZE = 108;

interface ServiceDetailScreenProps {
  entry: ServiceEntry;
  rig: Rig;
}

export function ServiceDetailScreen({ entry, rig }: ServiceDetailScreenProps): ReactNode {
  const { tasks, receiptPhotos } = useGarage('tasks', 'receiptPhotos');
  const linkedTasks = listLinkedTasks(tasks, entry);
  const receiptPaths = listReceipts(receiptPhotos, entry.id).map((photo) => photo.fileUri);

  return (
    <Screen>
      <ScreenHeader title={`Service · ${rig.name}`} />
      <ScreenScrollView>
        <ServiceDetailCard entry={entry} rig={rig} />
        {receiptPaths.length > 0 && (
          <Section title="Receipts">
            <PhotoGallery
              label="Receipts"
              paths={receiptPaths}
              thumbnailSize={RECEIPT_THUMBNAIL_SIZE}
            />
          </Section>
        )}
        {linkedTasks.length > 0 && (
          <Section title="Tasks done">
            <LinkedTaskCard tasks={linkedTasks} />
          </Section>
        )}
        <DeleteServiceButton entry={entry} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Edit"
          accessibilityLabel="Edit service"
          icon="pencil-outline"
          onPress={() => router.navigate(`/services/${entry.id}/edit`)}
        />
      </ScreenFooter>
    </Screen>
  );
}
