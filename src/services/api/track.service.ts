import type { AxiosInstance } from 'axios';

import type { PickedFile } from '@/adapters/filePicker';
import type { CountedList, Schemas, Track } from '@/types/api';
import type { Search } from '@/types/search';

import { FILE_TIMEOUT_MS } from './client';
import { buildFileForm, buildSearchParams, TEXT_DOWNLOAD } from './requestParts';

export class TrackService {
  constructor(private readonly http: AxiosInstance) {}

  async searchTracks(search: Search, offset: number): Promise<CountedList<Track>> {
    return (await this.http.get('/tracks', { params: buildSearchParams(search, offset) })).data;
  }

  async getTrack(trackId: string): Promise<Track> {
    const params = { include_points: false };
    return (await this.http.get(`/tracks/${encodeURIComponent(trackId)}`, { params })).data;
  }

  async createTrack(track: Schemas['NewTrack']): Promise<Track> {
    return (await this.http.post('/tracks', track, { timeout: FILE_TIMEOUT_MS })).data;
  }

  async importGpx(file: PickedFile): Promise<Track> {
    const form = buildFileForm('file', file);
    return (await this.http.postForm('/tracks/import', form, { timeout: FILE_TIMEOUT_MS })).data;
  }

  async exportGpx(trackId: string): Promise<string> {
    return (await this.http.get(`/tracks/${trackId}/gpx`, TEXT_DOWNLOAD)).data;
  }

  async updateTrack(trackId: string, patch: Schemas['TrackPatch']): Promise<Track> {
    return (await this.http.patch(`/tracks/${trackId}`, patch)).data;
  }

  async deleteTrack(trackId: string): Promise<void> {
    await this.http.delete(`/tracks/${trackId}`);
  }
}
