import {
  CAR_DRAWING,
  type CarLayer,
  carLayers,
} from '@car-marketplace/contract/history/carDrawing';
import { damagedPlaces, unknownDamageCodes } from '@car-marketplace/contract/history/damage';
import { plotMileage } from '@car-marketplace/contract/history/mileagePlot';
import type { Accident, MileageReading } from '@car-marketplace/contract/history/records';
import { PLACE_NAMES, SEVERITY_NAMES } from '@car-marketplace/contract/history/russian';

import { CONTENT_WIDTH, INK, type PdfBlock, type PdfShape } from '../../platform/pdf/document';
import { day, kilometres, sourceNames } from './wording';

const CAR_SCALE = 0.45;

const CAR_PAINT: Record<CarLayer['role'], { fill?: string; stroke?: string; lineWidth?: number }> =
  {
    tyres: { fill: INK.muted },
    body: { fill: INK.tint },
    damage: { fill: INK.bad },
    glass: { fill: INK.rule },
    seams: { stroke: INK.muted, lineWidth: 1.2 },
    structure: { stroke: INK.text, lineWidth: 4 },
  };

function describeDamage({ damageCodes, severity, severityDerived, number, sources }: Accident) {
  const places = damagedPlaces(damageCodes).map(place => PLACE_NAMES[place].toLowerCase());
  const unread = unknownDamageCodes(damageCodes);
  return [
    places.length > 0 ? `Повреждения: ${places.join(', ')}.` : 'Места повреждений не указаны.',
    unread.length > 0 && `Нерасшифрованные коды: ${unread.join(', ')}.`,
    severityDerived && severity !== 'unknown' && 'Тяжесть определена по кодам повреждений.',
    number && `Запись № ${number}.`,
    `Источник: ${sourceNames(sources)}.`,
  ].filter(line => typeof line === 'string');
}

/** The car with its damaged zones, and the same in words beside it. */
export function accidentBlocks(accident: Accident): PdfBlock[] {
  const title = `${day(accident.date)}: ${SEVERITY_NAMES[accident.severity].toLowerCase()}`;
  const lines = describeDamage(accident);
  if (damagedPlaces(accident.damageCodes).length === 0) {
    return [
      { kind: 'paragraph', text: title, bold: true },
      { kind: 'paragraph', text: lines.join(' '), size: 8.5 },
    ];
  }
  const x = CAR_DRAWING.width + 30;
  const column = { kind: 'text', x, width: CONTENT_WIDTH / CAR_SCALE - x } as const;
  const shapes: PdfShape[] = [
    ...carLayers(accident.damageCodes).map(({ role, d }) => ({
      kind: 'path' as const,
      d,
      ...CAR_PAINT[role],
    })),
    { ...column, y: 10, text: title, bold: true, size: 9.5 / CAR_SCALE },
    { ...column, y: 44, text: lines.join('\n'), size: 8.5 / CAR_SCALE },
  ];
  return [{ kind: 'drawing', height: CAR_DRAWING.height * CAR_SCALE, scale: CAR_SCALE, shapes }];
}

const CHART = { left: 62, top: 8, width: CONTENT_WIDTH - 76, height: 96 };

export function mileageChart(readings: readonly MileageReading[]): PdfBlock[] {
  const plot = plotMileage(readings, CHART);
  if (!plot) return [];
  const label = { kind: 'text', size: 7, colour: INK.muted } as const;
  const bottom = CHART.top + CHART.height;
  const shapes: PdfShape[] = [
    { kind: 'path', d: plot.grid, stroke: INK.rule, lineWidth: 0.5 },
    { kind: 'path', d: plot.line, stroke: INK.accent, lineWidth: 1.5 },
    { kind: 'path', d: plot.dots, fill: INK.accent },
    { kind: 'path', d: plot.doubts, fill: INK.bad },
    ...plot.kmTicks.map(({ km, y }): PdfShape => {
      return { ...label, text: kilometres(km), x: 0, y: y - 4, width: 56, align: 'right' };
    }),
    ...plot.yearTicks.map(({ year, x }): PdfShape => {
      return { ...label, text: `${year}`, x: x - 15, y: bottom + 5, width: 30, align: 'center' };
    }),
  ];
  return [{ kind: 'drawing', height: bottom + 16, shapes }];
}
