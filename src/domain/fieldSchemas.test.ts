import { timestampSchema } from './fieldSchemas';

it.each(['2026-06-15T20:00:00+02:00', '2026-06-15T18:00:00Z'])(
  'normalizes the timestamp %s to UTC with milliseconds',
  (text) => {
    expect(timestampSchema.parse(text)).toBe('2026-06-15T18:00:00.000Z');
  },
);
