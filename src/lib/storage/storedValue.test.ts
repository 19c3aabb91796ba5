import { z } from 'zod';

import { FakeStorage } from '@test/fakes/fakeStorage';
import { createStoredValue } from './storedValue';

it.each([
  ['invalid JSON', '{'],
  ['a value that fails its schema', '"text"'],
])('reads %s as null', async (_, text) => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const storage = new FakeStorage();
  storage.values.set('count', text);

  expect(await createStoredValue(storage, 'count', z.number()).readValue()).toBeNull();
});
