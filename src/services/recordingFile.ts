import type { FileStorage } from '@/adapters/storage';
import type { LocationFix } from '@/types/geo';

type StoredFix = [lat: number, lng: number, timestamp: number];

/** An append-only file with one JSON array a line, so that adding a fix costs the same at any size. */
export class RecordingFile {
  private readonly fileName: string;

  constructor(
    private readonly files: FileStorage,
    recordingId: string,
  ) {
    this.fileName = `recording-${recordingId}.v1.jsonl`;
  }

  /** Each line starts with the line break, which separates it from a line that a crash cut short. */
  appendFixes(fixes: LocationFix[]): Promise<void> {
    const lines = fixes.map(
      ({ lat, lng, timestamp }) => `\n[${lat.toFixed(6)},${lng.toFixed(6)},${timestamp}]`,
    );
    return this.files.appendText(this.fileName, lines.join(''));
  }

  async readFixes(): Promise<LocationFix[]> {
    const lines = (await this.files.readText(this.fileName)).split('\n');
    return lines
      .filter((line) => line.endsWith(']'))
      .map((line) => {
        const [lat, lng, timestamp]: StoredFix = JSON.parse(line);
        return { lat, lng, timestamp, accuracyM: null };
      });
  }

  deleteFile(): Promise<void> {
    return this.files.deleteFile(this.fileName);
  }
}
