import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, id } from '../values';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/** How a record refers to an uploaded photo. */
export const photoAddress = z.string().regex(/^\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

const photo = z.object({ id, url: photoAddress });
export type UploadedPhoto = z.infer<typeof photo>;

export const photoEndpoints = {
  upload: endpoint({
    method: 'POST',
    path: '/photos',
    access: 'user',
    summary: 'Upload a JPEG, PNG or WebP photo. Only staff may make one public.',
    query: z.object({ visibility: z.enum(['private', 'public']).default('private') }),
    upload: { maxBytes: MAX_PHOTO_BYTES },
    reply: photo,
  }),
  read: endpoint({
    method: 'GET',
    path: '/photos/:id',
    access: 'guest',
    summary: 'A photo. A private one needs the token of its owner or of staff.',
    params: byId,
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    download: { contentType: 'image/jpeg' },
  }),
};
