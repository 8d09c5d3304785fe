import { removeEntries, selectAccountEntries } from '@/stores';
import type { Schemas, SessionResponse } from '@/types/api';
import { logError } from '@/utils/logError';

import type { Services } from '.';
import { RecordingFile } from './recordingFile';

export async function completeSignIn(services: Services, response: SessionResponse): Promise<void> {
  const { stores, session, recorder, pushRegistration } = services;
  if (stores.auth.getState().accountId !== response.profile.id) {
    // The previous account keeps its recording as a queued track.
    await recorder.stopRecording();
  }
  await session.beginSession(response);
  pushRegistration.requestPermission().catch(logError);
}

export async function signOut({ adapters, session, api, recorder }: Services): Promise<void> {
  await recorder.stopRecording();
  try {
    await api.account.signOut();
  } catch {
    // The server still holds the push token, and this account's alerts must not reach the next user.
    adapters.push.unregister().catch(logError);
  }
  await session.endSession();
}

/** Deletes the account's data on the server, then everything of it on this phone. */
export async function deleteData(
  services: Services,
  request: Schemas['NewDeletionRequest'],
): Promise<void> {
  const { adapters, stores, session, api, recorder } = services;
  const accountId = session.requireAccountId();
  await api.account.deleteData(request);

  await recorder.stopRecording();
  const tracks = selectAccountEntries(stores.tracks.getState(), accountId);
  await Promise.all([
    ...tracks.map((track) => new RecordingFile(adapters.files, track.id).deleteFile()),
    removeEntries(stores.tracks, tracks),
    removeEntries(stores.commands, selectAccountEntries(stores.commands.getState(), accountId)),
    removeEntries(stores.pings, selectAccountEntries(stores.pings.getState(), accountId)),
    removeEntries(stores.rejections, selectAccountEntries(stores.rejections.getState(), accountId)),
  ]);
  await session.endSession();
}
