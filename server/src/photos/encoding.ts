import { MAX_PHOTO_PIXELS } from '@car-marketplace/contract/photos/endpoints';
import sharp from 'sharp';

import { Refusal } from '../platform/refusal';

const FORMATS = ['jpeg', 'png', 'webp'];
const FULL_SIDE = 2048;
const THUMB_SIDE = 720;

function refuseAsNoPhoto(): never {
  throw new Refusal('not_a_photo', 'The file is not a whole JPEG, PNG or WebP photo');
}

/** sharp writes no metadata unless asked, so the location is left behind. */
function shrink(bytes: Buffer, side: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** An upload as upright JPEGs, full size and thumbnail. */
export async function reencode(upload: Buffer): Promise<{ full: Buffer; thumb: Buffer }> {
  if (upload.length === 0) refuseAsNoPhoto();
  const header = sharp(upload, { limitInputPixels: false }).metadata();
  const { format, width, height } = await header.catch(refuseAsNoPhoto);
  if (!FORMATS.includes(format)) refuseAsNoPhoto();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal(
      'photo_too_many_pixels',
      `A photo may have ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
    );
  }
  const full = await shrink(upload, FULL_SIDE).catch(refuseAsNoPhoto);
  return { full, thumb: await shrink(full, THUMB_SIDE) };
}
