import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';

import type { FileStorage, KeyValueStorage } from '../storage';

export const SHARED_FILES_DIRECTORY = 'SharedFiles';
const CACHE_DIRECTORIES = [
  SHARED_FILES_DIRECTORY,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

// With the default accessibility, a background task cannot read the token on a locked iPhone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage: KeyValueStorage = AsyncStorage;

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export const files: FileStorage = {
  async readText(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : '';
  },

  async appendText(fileName, text) {
    const file = new File(Paths.document, fileName);
    if (!file.exists) file.create();
    file.write(text, { append: true });
  },

  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },

  async clearCaches() {
    for (const name of CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
