import type { AxiosInstance } from 'axios';

import type { PickedFile } from '@/adapters/filePicker';
import type { CountedList, Schemas, Walk, WalkMarker, WalkSummary } from '@/types/api';
import type { Search } from '@/types/search';

import { FILE_TIMEOUT_MS } from './client';
import { buildFileForm, buildSearchParams } from './requestParts';

export class WalkService {
  constructor(private readonly http: AxiosInstance) {}

  async searchWalks(search: Search, offset: number): Promise<CountedList<WalkSummary>> {
    return (await this.http.get('/walks', { params: buildSearchParams(search, offset) })).data;
  }

  async listMarkers(search: Search): Promise<WalkMarker[]> {
    return (await this.http.get('/walks/markers', { params: buildSearchParams(search) })).data
      .items;
  }

  async getWalk(walkId: string): Promise<Walk> {
    return (await this.http.get(`/walks/${encodeURIComponent(walkId)}`)).data;
  }

  async rateWalk(walkId: string, rating: Schemas['Rating']): Promise<Walk> {
    return (await this.http.put(`/walks/${walkId}/rating`, rating)).data;
  }

  async uploadPhoto(walkId: string, photo: PickedFile): Promise<void> {
    await this.http.postForm(`/walks/${walkId}/photos`, buildFileForm('photo', photo), {
      timeout: FILE_TIMEOUT_MS,
    });
  }

  async deletePhoto(photoId: string): Promise<void> {
    await this.http.delete(`/photos/${photoId}`);
  }

  getPhotoUrl(photoId: string, size: Schemas['PhotoSize']): string {
    return this.http.getUri({ url: `/photos/${photoId}`, params: { size } });
  }
}
