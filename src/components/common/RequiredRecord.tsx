import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import type { CollectionName } from '@/domain/garage';
import type { Rig } from '@/domain/rig/rig';
import { type RecordOf, useRecord } from '@/hooks/useRecord';
import { NotFoundScreen } from './NotFoundScreen';

interface RequiredRigProps {
  children: (rig: Rig) => ReactNode;
}

/** Renders `children` with the rig named by the route's `rigId` parameter, or "Not found". */
export function RequiredRig({ children }: RequiredRigProps): ReactNode {
  const { rigId } = useLocalSearchParams<{ rigId?: string }>();
  const rig = useRecord('rigs', rigId);
  return rig ? <Fragment key={rig.id}>{children(rig)}</Fragment> : <NotFoundScreen />;
}

type RigCollectionName = Exclude<CollectionName, 'rigs' | 'receiptPhotos' | 'pressureReadings'>;

interface RequiredRecordProps<Name extends RigCollectionName> {
  collection: Name;
  id: string;
  children: (record: RecordOf<Name>, rig: Rig) => ReactNode;
}

/** Renders `children` with the record that has `id` and with its rig, or "Not found". */
export function RequiredRecord<Name extends RigCollectionName>({
  collection,
  id,
  children,
}: RequiredRecordProps<Name>): ReactNode {
  const record = useRecord(collection, id);
  const rig = useRecord('rigs', record?.rigId);
  return record && rig ? <Fragment key={id}>{children(record, rig)}</Fragment> : <NotFoundScreen />;
}
