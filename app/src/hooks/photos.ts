import { nanoid } from 'nanoid/non-secure';
import { useEffect, useEffectEvent, useState } from 'react';

import { type PhotoOrigin, pickPhotos } from '../services/device/photoPicker';
import { type PhotoVisibility, uploadPhoto } from '../services/photos';

/** A photo that was picked and is not stored yet. */
export interface PhotoUpload {
  id: string;
  uri: string;
  progress: number;
  error?: unknown;
}

interface PhotoUploadOptions {
  visibility: PhotoVisibility;
  onStored: (address: string) => void;
}

/** Picks photos and uploads them one by one, so that they arrive in the order they were chosen. */
export function usePhotoUploads({ visibility, onStored }: PhotoUploadOptions) {
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [picking, setPicking] = useState(false);
  const [pickError, setPickError] = useState<unknown>();

  const stored = useEffectEvent(onStored);
  const { id, uri } = uploads.find(upload => !upload.error) ?? {};

  useEffect(() => {
    if (!uri) return;
    const cancellation = new AbortController();
    const { signal } = cancellation;
    const update = (change: Partial<PhotoUpload>) => {
      if (signal.aborted) return;
      setUploads(all => all.map(upload => (upload.id === id ? { ...upload, ...change } : upload)));
    };

    uploadPhoto(uri, { visibility, signal, onProgress: progress => update({ progress }) }).then(
      address => {
        if (signal.aborted) return;
        stored(address);
        setUploads(all => all.filter(upload => upload.id !== id));
      },
      (error: unknown) => update({ error }),
    );
    return () => cancellation.abort();
  }, [id, uri, visibility]);

  const queued = (uri: string): PhotoUpload => ({ id: nanoid(), uri, progress: 0 });

  return {
    uploads,
    picking,
    pickError,

    async add(origin: PhotoOrigin, limit: number) {
      setPicking(true);
      setPickError(undefined);
      try {
        const picked = await pickPhotos(origin, limit);
        setUploads(all => [...all, ...picked.slice(0, limit).map(queued)]);
        if (picked.length > limit) setPickError({ code: 'photos_left_out' });
      } catch (error) {
        setPickError(error);
      }
      setPicking(false);
    },

    /** At the back of the queue, so that it does not interrupt the upload under way. */
    retry(failed: PhotoUpload) {
      setUploads(all => [...all.filter(upload => upload.id !== failed.id), queued(failed.uri)]);
    },

    discard(unwanted: PhotoUpload) {
      setUploads(all => all.filter(upload => upload.id !== unwanted.id));
    },
  };
}
