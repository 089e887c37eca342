import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { askForPosition, type Whereabouts } from './position';

// iOS asks as part of the first request. Android is asked below, to learn which kind it allows.
Geolocation.setRNConfiguration({
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
});

/** Asks for permission where it must. Never rejects. */
export async function locate(): Promise<Whereabouts> {
  if (Platform.OS !== 'android') return askForPosition(Geolocation, true);

  // Android 12 ignores a request for the precise location that leaves out the approximate one.
  const precise = 'android.permission.ACCESS_FINE_LOCATION';
  const approximate = 'android.permission.ACCESS_COARSE_LOCATION';
  const answers = await PermissionsAndroid.requestMultiple([precise, approximate]).catch(
    () => null,
  );
  if (!answers) return { problem: 'unavailable' };
  if (answers[precise] === 'granted') return askForPosition(Geolocation, true);
  if (answers[approximate] === 'granted') return askForPosition(Geolocation, false);
  return { problem: 'denied' };
}
