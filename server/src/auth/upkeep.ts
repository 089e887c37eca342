import type { Platform } from '../platform/platform';
import { eraseStragglers } from './erasure';
import { endIdleSessions } from './sessions';
import { forgetExpiredCodes } from './signIn';

export function authUpkeep(platform: Platform): void {
  platform.sweeps.every('forget expired sign-in codes', 600, () => forgetExpiredCodes(platform));
  platform.sweeps.every('erase deleted accounts again', 60, () => eraseStragglers(platform));
  platform.sweeps.every('end idle sessions', 3600, () => endIdleSessions(platform));
}
