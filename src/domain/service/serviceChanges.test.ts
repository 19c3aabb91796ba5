import {
  buildGarage,
  buildMeterReading,
  buildReceiptPhoto,
  buildTask,
  TODAY,
} from '@test/builders';
import { editService, logService } from '@test/serviceChanges';
import { getRigMeters } from '@/domain/meter/rigMeters';
import { deleteServiceEntries } from './serviceChanges';

const PHOTO = { fileUri: 'photos/first.jpg', width: 1500, height: 2000 };

const garage = buildGarage({
  tasks: [buildTask({ meterInterval: 5000, lastDoneMeter: 40_000, lastDoneDate: '2025-08-01' })],
  meterReadings: [buildMeterReading({ date: '2026-06-01', odometer: 44_600 })],
  receiptPhotos: [buildReceiptPhoto({ serviceId: 'other-service' })],
});
const logged = logService(garage, { odometer: 45_100 }, { photos: [PHOTO] });
const getOdometer = ({ meterReadings, rigs }) => getRigMeters(meterReadings, rigs[0]).odometer;

it('appends a reading with the date and ID of the service', () => {
  expect(logged.meterReadings[1]).toMatchObject({
    date: TODAY,
    odometer: 45_100,
    serviceId: 'service-1',
  });
});

it('keeps the current meter after a back-dated service', () => {
  expect(getOdometer(logService(garage, { date: '2019-03-01', odometer: 9000 }))).toBe(44_600);
});

it('stores only the reading of a back-dated service if the rig already has one', () => {
  const { meterReadings } = logService(garage, { date: '2019-03-01', odometer: 9000 });

  expect(meterReadings.map((reading) => reading.odometer)).toEqual([44_600, 9000]);
});

it('appends no reading for a service without meter values', () => {
  expect(logService(garage, { taskIds: [] }).meterReadings).toBe(garage.meterReadings);
});

it('gives a linked task a full interval on a meter that the service replaced', () => {
  const tasks = [...garage.tasks, { ...garage.tasks[0], id: 'unlinked' }];

  const result = logService(
    { ...garage, tasks },
    { odometer: 0 },
    { decreaseCauses: { odometer: 'replacement' } },
  );

  expect(result.tasks).toMatchObject([
    { lastDoneMeter: 0, meterOffset: 0 },
    { lastDoneMeter: 0, meterOffset: 4600 },
  ]);
});

it('gives a linked task a full interval on a meter that an edit marks as replaced', () => {
  const result = editService(
    logged,
    { odometer: 0 },
    { decreaseCauses: { odometer: 'replacement' } },
  );

  expect(result.tasks).toMatchObject([{ lastDoneMeter: 0, meterOffset: 0 }]);
});

it('updates the reading of an edited service', () => {
  const result = editService(logged, { date: '2026-06-10', odometer: 44_900 });

  expect(result.meterReadings.slice(1)).toMatchObject([{ date: '2026-06-10', odometer: 44_900 }]);
});

it('moves the reading when an edit changes only the date', () => {
  expect(editService(logged, { date: '2026-06-10' }).meterReadings[1].date).toBe('2026-06-10');
});

it('finds the reading of an edited service by serviceId, whatever its own ID', () => {
  const meterReadings = [{ ...logged.meterReadings[1], id: 'imported' }];

  const result = editService({ ...logged, meterReadings }, { odometer: 45_200 });

  expect(result.meterReadings).toMatchObject([{ id: 'imported', odometer: 45_200 }]);
});

it('keeps an odometer baseline when an edit changes only the hours', () => {
  expect(editService(logged, { genHours: 312 }).tasks).toBe(logged.tasks);
});

it('removes the reading when an edit clears the meters', () => {
  expect(editService(logged, { taskIds: [], odometer: null }).meterReadings).toEqual(
    garage.meterReadings,
  );
});

it.each(['tasks', 'meterReadings', 'receiptPhotos'])(
  'keeps the identity of %s when only the cost changes',
  (name) => {
    expect(editService(logged, { costCents: 8640 }, { photos: [PHOTO] })[name]).toBe(logged[name]);
  },
);

it('replaces the receipts of the edited service only', () => {
  const result = editService(logged, {}, { photos: [{ ...PHOTO, fileUri: 'photos/second.jpg' }] });

  expect(result.receiptPhotos).toMatchObject([
    { serviceId: 'other-service' },
    { serviceId: 'service-1', fileUri: 'photos/second.jpg' },
  ]);
});

it('deletes a service with its reading and receipts, and rolls back no baseline', () => {
  expect(deleteServiceEntries(logged, ['service-1'])).toEqual({
    ...garage,
    tasks: [{ ...logged.tasks[0], baselineServiceId: null }],
  });
});

it('deletes several services and reverts the meter replacement that one recorded', () => {
  const withReplacement = logService(
    logService(garage, { odometer: 45_100, taskIds: [] }),
    { id: 'service-2', odometer: 10, taskIds: [] },
    { decreaseCauses: { odometer: 'replacement' } },
  );

  expect(deleteServiceEntries(withReplacement, ['service-1', 'service-2'])).toEqual(garage);
});
