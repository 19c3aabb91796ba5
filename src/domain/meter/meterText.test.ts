import { buildTextContext } from '@test/builders';
import { formatMeterWithConversion } from './meterText';

it('adds the conversion to the distance unit of Settings, rounded to the nearest whole unit', () => {
  const context = buildTextContext({ distanceUnit: 'km' });

  expect(formatMeterWithConversion(5000, 'mi', context)).toBe('5,000 mi (8,047 km)');
});
