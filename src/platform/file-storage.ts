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
  setItem: async (key, value) => getFile(key).write(value),
  removeItem: async (key) => {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
