import type { Adapters } from '@/adapters';
import type { PickedFile } from '@/adapters/filePicker';
import { filePicker } from '@/adapters/native/filePicker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createFakeAdapters } from './fakes/createFakeAdapters';
import type { FakePhone } from './fakes/FakePhone';

/** Connects the fakes to the browser's storage, network, clipboard and file chooser. */
export function createPreviewAdapters(phone: FakePhone): Adapters {
  const adapters = createFakeAdapters(phone, {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080',
    sendRequest: getAdapter('xhr'),
    createSocket: (url) => new WebSocket(url),
    createUuid: randomUUID,
    storage: AsyncStorage,
    filePicker: {
      pickPhoto: () => filePicker.pickPhoto().then(convertForBrowser),
      pickGpxFile: () => filePicker.pickGpxFile().then(convertForBrowser),
    },
  });
  adapters.sharing.copyText = async (text) => void (await setStringAsync(text));
  return adapters;
}

/** A browser uploads a Blob, not a URI. */
async function convertForBrowser(file: PickedFile | null): Promise<PickedFile | null> {
  if (Platform.OS !== 'web' || !file || !('uri' in file.formPart)) return file;
  const { uri, name, type } = file.formPart;
  return { ...file, formPart: new File([await (await fetch(uri)).blob()], name, { type }) };
}
