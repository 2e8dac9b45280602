import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';

function getFile(key: string): File {
  const directory = new Directory(Paths.document, 'storage');
  directory.create({ idempotent: true });
  return new File(
    directory,
    `${key.replace(/[^\w.-]/g, (character) => `~${character.charCodeAt(0)}~`)}.json`
  );
}

/** One file for each key. AsyncStorage on Android cannot read a value over 2 MB. */
export const fileStorage: KeyValueStorage = {
  getItem: async (key) => {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  setItem: async (key, value) => {
    // `write` truncates first, so a concurrent read or a crash would find half a value.
    const temporaryFile = new File(Paths.cache, randomUUID());
    await temporaryFile.write(value);
    temporaryFile.moveSync(getFile(key), { overwrite: true });
  },
  removeItem: async (key) => {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
