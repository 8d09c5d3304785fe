import { removeEntries, selectAccountEntries } from '@/stores';
import type { Schemas } from '@/types/api';
import type { LocationFix } from '@/types/geo';
import { isDefiniteRejection } from '@/utils/apiError';
import { toIsoString } from '@/utils/formatTime';
import { TrackBuilder } from '@/utils/trackBuilder';

import type { Core } from '../core';
import { queryKeys } from '../queryCache';
import { RecordingFile } from '../recordingFile';
import { recordRejection } from './rejections';

/** Uploads the signed-in account's finished tracks. It rejects at the first retryable failure. */
export async function sendTracks(core: Core): Promise<void> {
  const { adapters, stores, session, api, cache } = core;
  for (;;) {
    const [track] = selectAccountEntries(stores.tracks.getState(), session.getSignedInAccountId());
    if (!track) return;
    const file = new RecordingFile(adapters.files, track.id);
    const points = buildPoints(await file.readFixes());
    if (session.getSignedInAccountId() !== track.accountId) continue;
    try {
      await api.tracks.createTrack({ id: track.id, name: track.name, points });
    } catch (error) {
      if (!isDefiniteRejection(error)) throw error;
      await recordRejection(core, track, error, { title: "Your track wasn't saved" });
    }
    // The list gains the uploaded track before it loses the queued one.
    await cache.client.invalidateQueries({ queryKey: queryKeys.trackSearch });
    await removeEntries(stores.tracks, [track]);
    await file.deleteFile();
  }
}

function buildPoints(fixes: LocationFix[]): Schemas['TrackPoint'][] {
  const builder = new TrackBuilder();
  return fixes
    .flatMap((fix) => builder.addFix(fix))
    .map(({ lat, lng, timestamp, segmentIndex }) => ({
      lat,
      lng,
      t: toIsoString(timestamp),
      segment_index: segmentIndex,
    }));
}
