import {
  buildGarage,
  buildMeterReading,
  buildReceiptPhoto,
  buildServiceEntry,
} from '@test/builders';
import { removeImportedEntries } from './importChanges';

it('removes the photo and the reading that were added to an imported entry', () => {
  const garage = buildGarage({
    serviceEntries: [buildServiceEntry()],
    receiptPhotos: [buildReceiptPhoto()],
    meterReadings: [buildMeterReading({ odometer: 44_600, serviceId: 'service-1' })],
  });

  expect(removeImportedEntries(garage, ['service-1'])).toEqual(buildGarage());
});
