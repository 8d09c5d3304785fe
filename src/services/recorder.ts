import { Mutex } from 'async-mutex';

import { API_LIMITS } from '@/constants/apiLimits.generated';
import { MAX_TRACK_ACCURACY_M } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { Recording } from '@/stores';
import type { LocationFix } from '@/types/geo';
import type { QueuedTrack } from '@/types/queue';
import { getPartOfDay, toIsoString } from '@/utils/formatTime';
import { TrackBuilder } from '@/utils/trackBuilder';

import type { Core } from './core';
import { RecordingFile } from './recordingFile';

const MAX_POINT_COUNT = API_LIMITS.NewTrack.points.maxItems;
/** The system can deliver a cached fix from long before the recording began. */
const MAX_CACHED_FIX_AGE_MS = MINUTE_MS;

interface LoadedRecording extends Recording {
  file: RecordingFile;
  builder: TrackBuilder;
}

/** Records a track. Fixes reach the file before the screen, so a killed app loses none. */
export class Recorder {
  private readonly mutex = new Mutex();
  private loadedRecording: LoadedRecording | null = null;

  constructor(private readonly core: Core) {}

  startRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!(await this.loadRecording())) await this.createRecording(Date.now());
    });
  }

  /** Shows the progress of a recording that an earlier process began. */
  async resumeRecording(): Promise<void> {
    await this.mutex.runExclusive(() => this.loadRecording());
  }

  addFixes(fixes: LocationFix[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      let recording = await this.loadRecording();
      if (!recording) return;
      const earliestTime = recording.startedAt - MAX_CACHED_FIX_AGE_MS;
      const usableFixes = fixes.filter(
        (fix) => (fix.accuracyM ?? 0) <= MAX_TRACK_ACCURACY_M && fix.timestamp >= earliestTime,
      );
      if (!usableFixes[0]) return;

      if (recording.builder.getProgress().pointCount + usableFixes.length >= MAX_POINT_COUNT) {
        await this.finishRecording(recording);
        recording = await this.createRecording(usableFixes[0].timestamp);
      }
      await recording.file.appendFixes(usableFixes);
      this.applyFixes(recording.builder, usableFixes);
    });
  }

  /** Queues the track for upload. Returns false when it had under two usable points. */
  stopRecording(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const recording = await this.loadRecording();
      return recording !== null && this.finishRecording(recording);
    });
  }

  private async createRecording(startedAt: number): Promise<LoadedRecording> {
    const { adapters, stores, session } = this.core;
    const recording = {
      id: adapters.device.createUuid(),
      accountId: session.requireAccountId(),
      startedAt,
    };
    await stores.recording.updateValue(() => recording);
    return this.readRecording(recording);
  }

  private async loadRecording(): Promise<LoadedRecording | null> {
    const { stores } = this.core;
    const recording = await stores.recording.loadValue();
    if (!recording) return null;
    if (this.loadedRecording?.id === recording.id) return this.loadedRecording;
    if ((await stores.tracks.loadValue()).some((track) => track.id === recording.id)) {
      // The process died between queueing the track and clearing the recording.
      await stores.recording.updateValue(() => null);
      return null;
    }
    return this.readRecording(recording);
  }

  private async readRecording(recording: Recording): Promise<LoadedRecording> {
    const file = new RecordingFile(this.core.adapters.files, recording.id);
    const builder = new TrackBuilder();
    this.applyFixes(builder, await file.readFixes());
    this.loadedRecording = { ...recording, file, builder };
    return this.loadedRecording;
  }

  private applyFixes(builder: TrackBuilder, fixes: LocationFix[]): void {
    fixes.forEach((fix) => builder.addFix(fix));
    this.core.stores.recordingProgress.setState(builder.getProgress());
  }

  private async finishRecording({
    id,
    accountId,
    startedAt,
    file,
    builder,
  }: LoadedRecording): Promise<boolean> {
    const { stores } = this.core;
    const { pointCount, lengthKm, previewLine } = builder.getProgress();
    const isSaved = pointCount >= 2;
    if (isSaved) {
      const track: QueuedTrack = {
        id,
        accountId,
        name: `${getPartOfDay(startedAt)} track`,
        startedAt: toIsoString(startedAt),
        endedAt: toIsoString(Date.now()),
        lengthKm,
        previewLine,
      };
      await stores.tracks.updateValue((tracks) => [...tracks, track]);
    } else {
      await file.deleteFile();
    }
    await stores.recording.updateValue(() => null);
    return isSaved;
  }
}
