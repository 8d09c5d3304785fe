import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_PHOTO_SIDE_PIXELS } from '@/constants/limits';

import type { FilePicker } from '../filePicker';

const JPEG_QUALITY = 0.85;

export const filePicker: FilePicker = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;
    const uri = await convertToJpeg(asset.uri);
    return { formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  },

  async pickGpxFile() {
    // Phones have no agreed MIME type for GPX, so any filter would hide valid files.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const formPart = { uri: asset.uri, name: asset.name, type: 'application/gpx+xml' };
    return { formPart, sizeBytes: asset.size };
  },
};

async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions can be zero, or ignore the orientation.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    context.resize(
      width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
