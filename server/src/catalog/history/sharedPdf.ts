import { carWithYear } from '@car-marketplace/contract/garage/records';

import { historyPdfBlocks } from '../../history/pdf/blocks';
import { kilometres } from '../../history/pdf/wording';
import { readReport } from '../../history/reading';
import type { Download } from '../../platform/http/replies';
import { renderPdf } from '../../platform/pdf/render';
import type { Platform } from '../../platform/platform';
import { rateLimited } from '../../platform/refusal';
import type { CarRow } from '../tables';

/** Guests share the drawing threads with loan contracts, which must never queue behind many. */
const MAX_DRAWN_AT_ONCE = 8;

async function drawReport({ db, clock }: Platform, car: CarRow): Promise<Download> {
  const report = await readReport(db, car, clock.now());
  const name = carWithYear(car);
  const bytes = await renderPdf({
    title: `История автомобиля: ${name}`,
    createdAt: new Date(report.asOf),
    footer: [name, car.vin].filter(Boolean).join(' · '),
    blocks: [
      { kind: 'heading', level: 1, text: 'История автомобиля' },
      { kind: 'paragraph', bold: true, size: 11, text: `${name}, ${kilometres(car.mileageKm)}` },
      ...historyPdfBlocks(report),
    ],
  });
  return { bytes, fileName: `history-${car.vin ?? car.id}.pdf` };
}

export function shareReports(platform: Platform): (car: CarRow) => Promise<Download> {
  let drawing = 0;
  return async car => {
    if (drawing >= MAX_DRAWN_AT_ONCE) throw rateLimited('Too many reports are being drawn', 2);
    drawing++;
    try {
      return await drawReport(platform, car);
    } finally {
      drawing--;
    }
  };
}
