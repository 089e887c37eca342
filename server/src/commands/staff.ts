import type { User } from '@car-marketplace/contract/auth/records';
import { displayPhone, normalisePhone } from '@car-marketplace/contract/phone';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { ensureAccount } from '../auth/accounts';
import { endSessions } from '../auth/sessions';
import { sessions } from '../auth/tables';
import { systemClock } from '../platform/clock';
import { openPostgres } from '../platform/database/postgres';
import { Events } from '../platform/events';
import { createLog } from '../platform/log';
import { SetupError } from '../platform/setupError';
import { databaseUrl, readSettings } from './settings';

/** Goes to the database itself, so that the operator token of an import job cannot make staff. */
export async function setRole(typedPhone: string, role: User['role']): Promise<void> {
  const phone = normalisePhone(typedPhone);
  if (!phone) throw new SetupError(`${typedPhone} is not a phone number.`);
  const { DATABASE_URL } = readSettings(z.object({ DATABASE_URL: databaseUrl }));
  const log = createLog('warn');
  const database = await openPostgres(DATABASE_URL, log);
  const events = new Events(database, log);
  await events.transaction(async tx => {
    const user = await ensureAccount(tx, systemClock.now(), { phone, role });
    // An open socket keeps the role that it began with.
    await endSessions({ events }, tx, eq(sessions.userId, user.id));
  });
  await database.close();
  console.log(
    `${displayPhone(phone)} is ${role === 'staff' ? 'staff' : 'a client'} from the next sign-in.`,
  );
}
