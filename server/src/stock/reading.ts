import { createHash } from 'node:crypto';

import { MAX_STOCK_ROWS, type ImportReport } from '@car-marketplace/contract/stock/records';
import { normaliseVin } from '@car-marketplace/contract/vin';

import type { Speller } from '../catalog/speller';
import { Rejection } from './cells';
import { readCsv } from './csv';
import type { RawCar } from './fields';
import { textOf, unreadable } from './file';
import { stockCarOf, type StockCar } from './stockCar';
import { readXml } from './xml';

export interface StockFile {
  /** By VIN, or by import key for a car without one. */
  cars: Map<string, StockCar>;
  rejected: ImportReport['rejected'];
  /** These cars are still in the dealer's stock, although their rows could not be used. */
  rejectedVins: Set<string>;
}

interface Reading {
  dealershipId: string;
  speller: Speller;
  now: Date;
}

/** Reads the whole file before anything is stored, so that a broken one changes nothing. */
export async function readStockFile(bytes: Buffer, reading: Reading): Promise<StockFile> {
  const { dealershipId, speller, now } = reading;
  const file: StockFile = { cars: new Map(), rejected: [], rejectedVins: new Set() };
  const lookalikes = new Map<string, number>();
  let row = 0;

  function importKeyOf(car: StockCar): string {
    const likeness = likenessOf(car);
    const number = (lookalikes.get(likeness) ?? 0) + 1;
    lookalikes.set(likeness, number);
    return `${dealershipId} ${likeness} ${number}`;
  }

  function take(raw: RawCar): void {
    if (++row > MAX_STOCK_ROWS) throw unreadable(`The file has over ${MAX_STOCK_ROWS} cars`);
    try {
      const typed = stockCarOf(raw, now);
      const city = typed.city && speller.spellCity(typed.city);
      const car = { ...typed, ...speller.spellCar(typed), city };
      const key = car.vin ?? importKeyOf(car);
      if (file.cars.has(key)) throw new Rejection(`vin: ${key} is already in an earlier row`);
      file.cars.set(key, car);
    } catch (error) {
      if (!(error instanceof Rejection)) throw error;
      file.rejected.push({ row, line: raw.line, reason: error.message });
      const vin = normaliseVin(raw.values.vin ?? '');
      if (vin) file.rejectedVins.add(vin);
    }
  }

  if (bytes.length === 0) throw unreadable('The file is empty');
  const text = textOf(bytes);
  await (/^\s*</.test(text) ? readXml : readCsv)(text, take);
  if (row === 0) throw unreadable('The file has no cars');
  return file;
}

/** Without a VIN, a car is known by the feed's own id, or by what a new price does not change. */
function likenessOf(car: StockCar): string {
  const { feedId, make, model, trim, year, mileageKm, colour, city, soldAt } = car;
  const traits = feedId ?? [make, model, trim, year, mileageKm, colour, city, soldAt];
  return createHash('sha256').update(JSON.stringify(traits)).digest('base64url');
}
