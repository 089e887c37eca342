import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default, because time comes from the clock and never from the database. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** A Buffer from either driver. */
export const bytesColumn = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: bytes => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength),
});
