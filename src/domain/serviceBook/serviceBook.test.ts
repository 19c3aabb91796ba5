import { buildReceiptPhoto, buildServiceEntry, TODAY } from '@test/builders';
import { selectServiceHistory } from './serviceBook';

it.each([
  ['outside the range', { date: '2019-03-01' }],
  ['of another rig', { rigId: 'rig-2' }],
])('omits the receipts of a service %s', (_, fields) => {
  const records = {
    serviceEntries: [buildServiceEntry(fields)],
    receiptPhotos: [buildReceiptPhoto()],
  };

  const { receipts } = selectServiceHistory(records, 'rig-1', { startDate: TODAY, endDate: null });

  expect(receipts).toEqual([]);
});
