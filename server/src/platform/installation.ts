import type { Mode } from './config';
import { onlyRow } from './database/queries';
import type { Queryable } from './database/types';
import { SetupError } from './setupError';
import { installation } from './tables';

/** Refuses a database that the other mode made, or whose sealed data these keys could not open. */
export async function checkInstallation(
  db: Queryable,
  mode: Mode,
  keyIds: string[],
): Promise<void> {
  await db.transaction(async tx => {
    await tx.insert(installation).values({ mode, keyIds: [] }).onConflictDoNothing();
    const stored = onlyRow(await tx.select().from(installation).for('update'));
    if (stored.mode !== mode) {
      throw new SetupError(`This is a ${stored.mode} database, and cannot be used for ${mode}.`);
    }
    const missing = stored.keyIds.filter(id => !keyIds.includes(id));
    if (missing.length > 0) {
      throw new SetupError(
        `The key file lacks keys that this database uses: ${missing.join(', ')}`,
      );
    }
    await tx
      .update(installation)
      .set({ keyIds: [...new Set([...stored.keyIds, ...keyIds.slice(0, 1)])] });
  });
}
