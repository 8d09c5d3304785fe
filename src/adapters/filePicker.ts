/** React Native uploads a file from its URI. */
export interface FileReference {
  uri: string;
  name: string;
  type: string;
}

export interface PickedFile {
  formPart: FileReference | Blob;
  sizeBytes?: number;
}

/** Each method returns null when the user cancels. */
export interface FilePicker {
  /** Returns a JPEG of at most 1600 px. */
  pickPhoto(): Promise<PickedFile | null>;
  pickGpxFile(): Promise<PickedFile | null>;
}
