import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import type { SharingService } from '../sharing';
import { SHARED_FILES_DIRECTORY } from './storage';

export const sharing: SharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, SHARED_FILES_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  // "+61 (0)4…" shows a trunk prefix that must not be dialled.
  callNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/\(0\)|[^\d+]/g, '')}`),

  openInMaps: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?ll=${lat},${lng}&q=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    ),
};
