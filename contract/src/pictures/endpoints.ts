import { z } from 'zod';

import { BODIES, COLOURS } from '../catalog/values';
import { endpoint } from '../endpoint';
import { photoEndpoints } from '../photos/endpoints';

export const VIEWS = ['side', 'front', 'rear', 'wheel'] as const;
export type View = (typeof VIEWS)[number];

export const pictureEndpoints = {
  read: endpoint({
    method: 'GET',
    path: '/pictures/:body/:colour/:view.webp',
    access: 'guest',
    summary: 'A drawn 3:2 picture of a body type, for cars without photos',
    params: z.object({ body: z.enum(BODIES), colour: z.enum(COLOURS), view: z.enum(VIEWS) }),
    query: photoEndpoints.read.query,
    download: { contentType: 'image/webp' },
  }),
};
