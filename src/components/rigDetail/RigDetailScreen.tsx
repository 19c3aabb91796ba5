import { router } from 'expo-router';
import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PhotoGallery } from '@/components/photo/PhotoGallery';
import type { Rig } from '@/domain/rig/rig';
import { TabRigContext } from '@/hooks/useTabRig';
import { MetersCard } from './MetersCard';
import { TabBar, TabButton } from './TabBar';

const TABS = [
  { label: 'Tasks', path: '' },
  { label: 'Log', path: '/log' },
  { label: 'Tires', path: '/tires' },
  { label: 'Checklists', path: '/checklists' },
  { label: 'Costs', path: '/costs' },
];
const PHOTO_SIZE = 48;
const FILL_STYLE = { flex: 1, flexShrink: 1 };

interface RigDetailScreenProps {
  rig: Rig;
}

export function RigDetailScreen({ rig }: RigDetailScreenProps): ReactNode {
  const rigPath = `/rigs/${rig.id}`;
  return (
    <Screen>
      <ScreenHeader
        title={rig.name}
        leading={
          rig.photoUri && (
            <PhotoGallery label="Rig photo" paths={[rig.photoUri]} thumbnailSize={PHOTO_SIZE} />
          )
        }
      >
        <IconButton
          icon="book-open-page-variant-outline"
          label="Service book"
          onPress={() => router.navigate(`${rigPath}/service-book`)}
        />
        <IconButton
          icon="pencil-outline"
          label="Edit rig"
          onPress={() => router.navigate(`${rigPath}/edit`)}
        />
      </ScreenHeader>
      <MetersCard rig={rig} />
      <TabRigContext value={rig}>
        {/* With backBehavior "none", Back returns to the Garage from every tab. */}
        <Tabs options={{ backBehavior: 'none' }} style={FILL_STYLE}>
          <TabList asChild>
            <TabBar>
              {TABS.map(({ label, path }) => (
                <TabTrigger key={label} name={label} href={rigPath + path} asChild>
                  <TabButton label={label} />
                </TabTrigger>
              ))}
            </TabBar>
          </TabList>
          <TabSlot style={FILL_STYLE} />
        </Tabs>
      </TabRigContext>
    </Screen>
  );
}
