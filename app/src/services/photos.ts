import { photoEndpoints } from '@car-marketplace/contract/photos/endpoints';

import { call } from './call';

/** A private photo is for its owner and staff. Only staff may upload a public one. */
export type PhotoVisibility = 'private' | 'public';

interface UploadOptions {
  visibility?: PhotoVisibility;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Stores a picked photo, and gives the address by which records refer to it. */
export async function uploadPhoto(
  fileUri: string,
  { visibility, ...watching }: UploadOptions = {},
): Promise<string> {
  const { url } = await call(photoEndpoints.upload, {
    fileUri,
    query: { visibility },
    ...watching,
  });
  return url;
}
