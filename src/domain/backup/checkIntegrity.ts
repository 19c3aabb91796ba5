import { COLLECTION_NAMES, type CollectionName, type GarageRecords } from '@/domain/garage';
import { collectIds } from '@/utils/records';
import { createDamagedBackupError, describeRecord, getRecordLabel } from './backupErrors';

/** `templateId`, `taskIds` and `baselineServiceId` are absent: they may name a deleted record. */
const FOREIGN_KEYS = [
  ['rigId', 'rigs'],
  ['towVehicleId', 'rigs'],
  ['serviceId', 'serviceEntries'],
  ['tireId', 'tires'],
] as const;

type KeyedRecord = { id: string } & Partial<
  Record<(typeof FOREIGN_KEYS)[number][0], string | null>
>;
type KeyedCollections = Record<CollectionName, KeyedRecord[]>;

function checkUniqueIds(records: KeyedRecord[], describeIndex: (index: number) => string): void {
  const ids = new Set<string>();
  records.forEach(({ id }, index) => {
    if (ids.has(id)) throw createDamagedBackupError(`${describeIndex(index)} has a duplicate ID`);
    ids.add(id);
  });
}

function checkForeignKeys(collections: KeyedCollections): void {
  for (const [foreignKey, parentName] of FOREIGN_KEYS) {
    const parentIds = collectIds(collections[parentName]);
    for (const name of COLLECTION_NAMES) {
      const orphanIndex = collections[name].findIndex((record) => {
        const parentId = record[foreignKey];
        return parentId && !parentIds.has(parentId);
      });
      if (orphanIndex === -1) continue;
      throw createDamagedBackupError(
        `${describeRecord(name, orphanIndex)} refers to a ${getRecordLabel(parentName)} that is missing`,
      );
    }
  }
}

/** Throws a `UserFacingError` if `records` has a duplicate ID or a record without its parent. */
export function checkIntegrity(records: GarageRecords): void {
  for (const name of COLLECTION_NAMES) {
    checkUniqueIds(records[name], (index) => describeRecord(name, index));
  }
  records.checklistTemplates.forEach(({ items }, index) =>
    checkUniqueIds(items, () => `a step of ${describeRecord('checklistTemplates', index)}`),
  );
  checkForeignKeys(records);
}
