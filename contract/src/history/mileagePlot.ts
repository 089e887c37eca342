import type { MileageReading } from './records';

/** Beyond this, dots would run together: only the line and the doubtful readings are drawn. */
const MAX_DOTS = 24;
const MAX_YEAR_TICKS = 5;
const MAX_KM_STEPS = 4;
const HALF_A_YEAR_MS = 183 * 24 * 60 * 60 * 1000;

interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

function roundStep(atLeast: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(atLeast));
  return magnitude * ([1, 2, 2.5, 5].find(factor => factor * magnitude >= atLeast) ?? 10);
}

/** Places dates between 0 and 1, and gives the few new years worth labelling. */
export function timeScale(firstDate: string, lastDate: string) {
  const end = Date.parse(lastDate);
  const start = Math.min(Date.parse(firstDate), end - HALF_A_YEAR_MS);
  const at = (date: string) => Math.min(1, (Date.parse(date) - start) / (end - start));
  const firstYear = new Date(start - 1).getUTCFullYear() + 1;
  const yearCount = new Date(end).getUTCFullYear() - firstYear + 1;
  const every = Math.ceil(yearCount / MAX_YEAR_TICKS);
  const years = Array.from({ length: yearCount }, (_, index) => firstYear + index)
    .filter(year => (year - firstYear) % every === 0)
    .map(year => ({ year, at: at(`${year}-01-01`) }));
  return { at, years };
}

function dotsPath(points: Point[], r: number): string {
  return points
    .map(({ x, y }) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`)
    .join('');
}

function diamondsPath(points: Point[], r: number): string {
  return points.map(({ x, y }) => `M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}Z`).join('');
}

/** The chart as SVG paths and ticks, for the app and the PDF. Null for fewer than two readings. */
export function plotMileage(readings: readonly MileageReading[], area: PlotArea) {
  const [first] = readings;
  const last = readings.at(-1);
  if (!first || !last || first === last) return null;

  const highestKm = Math.max(4000, ...readings.map(({ mileageKm }) => mileageKm));
  const stepKm = roundStep(highestKm / MAX_KM_STEPS);
  const steps = Math.ceil(highestKm / stepKm);
  const bottom = area.top + area.height;
  const time = timeScale(first.date, last.date);
  const xAt = (share: number) => Math.round((area.left + share * area.width) * 10) / 10;
  const yAt = (km: number) =>
    Math.round((bottom - (km / (steps * stepKm)) * area.height) * 10) / 10;

  const points = readings.map(({ date, mileageKm, doubtful }) => ({
    x: xAt(time.at(date)),
    y: yAt(mileageKm),
    doubtful,
  }));
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const trusted = points.filter(({ doubtful }) => !doubtful);
  const doubted = points.filter(({ doubtful }) => doubtful);
  const doubtEvery = Math.ceil(doubted.length / MAX_DOTS);
  const kmTicks = Array.from({ length: steps + 1 }, (_, step) => step * stepKm).map(km => ({
    km,
    y: yAt(km),
  }));
  return {
    line,
    fill: `${line}V${bottom}H${xAt(time.at(first.date))}Z`,
    grid: kmTicks.map(({ y }) => `M${area.left} ${y}h${area.width}`).join(''),
    dots: points.length > MAX_DOTS ? '' : dotsPath(trusted, 3.5),
    doubts: diamondsPath(
      doubted.filter((_, index) => index % doubtEvery === 0),
      6.5,
    ),
    kmTicks,
    yearTicks: time.years.map(({ year, at }) => ({ year, x: xAt(at) })),
  };
}
