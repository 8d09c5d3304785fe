import type { AxiosRequestConfig } from 'axios';

import type { PickedFile } from '@/adapters/filePicker';
import type { operations } from '@/types/api.generated';
import type { Search } from '@/types/search';

import { FILE_TIMEOUT_MS } from './client';

/** Keeps a successful body as text. An error body is still parsed as JSON. */
export const TEXT_DOWNLOAD: AxiosRequestConfig = {
  responseType: 'text',
  timeout: FILE_TIMEOUT_MS,
  transformResponse: (text, _, status) => (status === 200 ? text : JSON.parse(text)),
};

export function buildFileForm(fieldName: string, file: PickedFile): FormData {
  const form = new FormData();
  // The DOM type does not declare React Native's `{uri}` parts.
  form.append(fieldName, file.formPart as Blob);
  return form;
}

export function buildSearchParams(
  { text, tags, sort, origin }: Search,
  offset?: number,
): operations['list_walks']['parameters']['query'] {
  return { q: text, good_for: tags?.join(','), sort, lat: origin?.lat, lng: origin?.lng, offset };
}
