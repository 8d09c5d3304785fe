export interface KeyValueStorage {
  /** Rejects when the storage is unavailable, as the keychain is on a locked phone. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FileStorage {
  /** Returns an empty string for a missing file. */
  readText(fileName: string): Promise<string>;
  appendText(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  /** Deletes cached images and the temporary copies of picked and shared files. */
  clearCaches(): Promise<void>;
}
