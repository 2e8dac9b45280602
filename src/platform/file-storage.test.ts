import { File } from 'expo-file-system';

import { fileStorage } from './file-storage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

afterEach(() => jest.restoreAllMocks());

test('a write replaces the previous value', async () => {
  await fileStorage.setItem('de:1', 'old');

  await fileStorage.setItem('de:1', 'new');

  expect(await fileStorage.getItem('de:1')).toBe('new');
});

test('a write that breaks off keeps the previous value', async () => {
  await fileStorage.setItem('de:2', 'old');
  jest.spyOn(File.prototype, 'write').mockImplementation(async function () {
    this.writeSync('ne');
    throw new Error('No space left on device.');
  });

  await fileStorage.setItem('de:2', 'new').catch(() => undefined);

  expect(await fileStorage.getItem('de:2')).toBe('old');
});
