import { photoEndpoints } from '@car-marketplace/contract/photos/endpoints';

import { call } from './call';
import { serverAddress } from './serverAddress';

export type PhotoSize = 'full' | 'thumb';

/** A public photo. An address on our own server is relative, and comes in two sizes. */
export function imageSource(address: string, size: PhotoSize = 'full'): { uri: string } {
  if (!address.startsWith('/')) return { uri: address };
  const sizeQuery = size === 'thumb' ? `${address.includes('?') ? '&' : '?'}size=thumb` : '';
  return { uri: serverAddress() + address + sizeQuery };
}

/** An image view cannot renew a token, and would leave the photo in its disk cache. */
export async function privateImageSource(address: string, size: PhotoSize) {
  const id = address.slice(address.lastIndexOf('/') + 1);
  const bytes = await call(photoEndpoints.read, { params: { id }, query: { size } });
  const base64 = btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  return { uri: `data:${photoEndpoints.read.download.contentType};base64,${base64}` };
}
