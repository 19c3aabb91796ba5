import type { Garage } from '@/domain/garage';
import {
  createServiceEntry,
  type ServiceInput,
  updateServiceEntry,
} from '@/domain/service/serviceChanges';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { getById } from '@/utils/records';
import { buildServiceEntry } from './builders';

const EMPTY_INPUT = { photos: [], nextDueDates: {} };
const createId = () => 'new-photo';

/** Returns `garage` after logging "service-1", which is linked to "task-1". */
export function logService(
  garage: Garage,
  fields: Partial<ServiceEntry> = {},
  input: Partial<ServiceInput> = {},
): Garage {
  const entry = buildServiceEntry({ taskIds: ['task-1'], ...fields });
  return createServiceEntry(garage, { ...EMPTY_INPUT, entry, ...input }, createId);
}

/** Returns `garage` after changing `fields` of "service-1". */
export function editService(
  garage: Garage,
  fields: Partial<ServiceEntry>,
  input: Partial<ServiceInput> = {},
): Garage {
  const entry = { ...getById(garage.serviceEntries, 'service-1'), ...fields };
  return updateServiceEntry(garage, { ...EMPTY_INPUT, entry, ...input }, createId);
}
