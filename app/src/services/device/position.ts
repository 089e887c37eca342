import type { Point } from '@car-marketplace/contract/road/geography';

export type Whereabouts =
  | { point: Point; accuracyM: number; problem?: undefined }
  | { point?: undefined; accuracyM?: undefined; problem: 'denied' | 'unavailable' };

/** What the phone's library and the browser have in common. */
interface PositionSource {
  getCurrentPosition(
    found: (fix: { coords: { latitude: number; longitude: number; accuracy: number } }) => void,
    failed: (error: { code: number }) => void,
    options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
  ): void;
}

const PERMISSION_DENIED = 1;

function askOnce(source: PositionSource, enableHighAccuracy: boolean): Promise<Whereabouts> {
  return new Promise(resolve =>
    source.getCurrentPosition(
      ({ coords }) =>
        resolve({
          point: { lat: coords.latitude, lng: coords.longitude },
          accuracyM: coords.accuracy,
        }),
      ({ code }) => resolve({ problem: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy, timeout: 10_000, maximumAge: 10_000 },
    ),
  );
}

/** Under a roof the satellites do not answer, so the network's rougher position is tried next. */
export async function askForPosition(
  source: PositionSource,
  precisely: boolean,
): Promise<Whereabouts> {
  const first = await askOnce(source, precisely);
  return precisely && first.problem === 'unavailable' ? askOnce(source, false) : first;
}
