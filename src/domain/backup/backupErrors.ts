import type { CollectionName } from '@/domain/garage';
import { UserFacingError } from '@/utils/errors';

const RECORD_LABELS: Record<CollectionName, string> = {
  rigs: 'rig',
  meterReadings: 'meter reading',
  tasks: 'task',
  serviceEntries: 'service',
  receiptPhotos: 'receipt photo',
  tires: 'tire',
  pressureReadings: 'pressure reading',
  checklistTemplates: 'checklist',
  checklistRuns: 'checklist run',
};

export function getRecordLabel(collectionName: CollectionName): string {
  return RECORD_LABELS[collectionName];
}

/** Names a record by its one-based index: "service 12". */
export function describeRecord(collectionName: CollectionName, index: number): string {
  return `${getRecordLabel(collectionName)} ${index + 1}`;
}

export function createForeignFileError(): UserFacingError {
  return new UserFacingError('This file isn’t a Chockbook backup.');
}

/** `cause` completes the sentence "This backup is damaged: …". */
export function createDamagedBackupError(cause: string): UserFacingError {
  return new UserFacingError(`This backup is damaged: ${cause}.`);
}

export function createPhotoPathError(subject: string): UserFacingError {
  return createDamagedBackupError(`${subject} has a photo path outside the photo folder`);
}
