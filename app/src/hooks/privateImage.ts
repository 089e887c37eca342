import { useQuery } from '@tanstack/react-query';

import { type PhotoSize, privateImageSource } from '../services/imageSources';

/** The image source of a photo that only its owner and staff may see. */
export function usePrivateImage(address: string, size: PhotoSize = 'full') {
  return useQuery({
    queryKey: ['private-image', address, size],
    queryFn: () => privateImageSource(address, size),
    staleTime: Infinity,
  });
}
