import { Image as ImageCompressor } from 'react-native-compressor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

export type PhotoOrigin = 'library' | 'camera';

const LONGEST_SIDE = 2048;

const FAILURE_CODES = {
  permission: 'photo_access_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'photo_picker_failed',
} as const;

/** Also turns HEIC into JPEG. If it fails, the server judges the original. */
function shrink(uri: string): Promise<string> {
  return ImageCompressor.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    quality: 0.8,
    output: 'jpg',
  }).catch(() => uri);
}

/**
 * The local addresses of the photos that the user chose, or none if they cancelled. Older Android
 * pickers ignore `limit`. A failure has a `code`, to be worded like a call's.
 */
export async function pickPhotos(origin: PhotoOrigin, limit: number): Promise<string[]> {
  const { assets = [], errorCode } = await (origin === 'camera'
    ? launchCamera({ mediaType: 'photo' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }));
  if (errorCode) throw Object.assign(new Error(errorCode), { code: FAILURE_CODES[errorCode] });

  // One at a time, because a decoded photo takes tens of megabytes.
  const shrunk: string[] = [];
  for (const { uri } of assets) if (uri) shrunk.push(await shrink(uri));
  return shrunk;
}
