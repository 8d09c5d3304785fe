import type { LatLng } from '@/types/geo';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Hands content to other apps. */
export interface SharingService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  callNumber(phoneNumber: string): Promise<void>;
  openInMaps(position: LatLng): Promise<void>;
}
