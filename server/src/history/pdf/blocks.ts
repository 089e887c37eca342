import type {
  OwnerPeriod,
  UsagePeriod,
  VinReport,
} from '@car-marketplace/contract/history/records';
import {
  HISTORY_SECTIONS,
  type HistorySection,
  LEGAL_FRESH_DAYS,
} from '@car-marketplace/contract/history/values';

import { INK, type PdfBlock, type PdfCell } from '../../platform/pdf/document';
import { accidentBlocks, mileageChart } from './drawings';
import {
  CONCERNS,
  day,
  kilometres,
  MILEAGE_VERDICT_NAMES,
  PERIOD_KINDS,
  RISK_MEANINGS,
  SECTIONS,
  sourceNames,
  STATES,
  VERDICTS,
} from './wording';

const VERDICT_INK = {
  blocked: INK.bad,
  attention: INK.warning,
  incomplete: INK.muted,
  clean: INK.good,
};

const CAVEAT =
  'Отчёт содержит только то, что сообщили названные источники на даты проверок. ' +
  '«Нет записей» не исключает событий, которые нигде не были зарегистрированы.';

/** `columns` maps each title to its share of the width. No rows, no table. */
function table(columns: Record<string, number>, rows: PdfCell[][]): PdfBlock[] {
  const titled = Object.entries(columns).map(([title, width]) => ({ title, width }));
  return rows.length > 0 ? [{ kind: 'table', columns: titled, rows }] : [];
}

function section(title: string, blocks: PdfBlock[]): PdfBlock[] {
  return blocks.length > 0 ? [{ kind: 'heading', level: 2, text: title }, ...blocks] : [];
}

function result(name: HistorySection, { checks, legalRisks }: VinReport): PdfCell {
  const { state, stale } = checks[name];
  const age = stale ? `; проверке больше ${LEGAL_FRESH_DAYS} дней` : '';
  const risks = legalRisks.filter(({ type }) => type === name);
  if (risks.some(({ active }) => active))
    return { text: `Действует${age}`, bold: true, colour: INK.bad };
  return (risks.length > 0 && state === 'found' ? 'Действующих нет' : STATES[state]) + age;
}

function summary(report: VinReport): PdfBlock[] {
  const { verdict, concerns, checks, vin, asOf } = report;
  const reasons = concerns.map(concern => CONCERNS[concern]).join(', ');
  const sentence = `${VERDICTS[verdict]}.${reasons && ` Найдено: ${reasons}.`}`;
  const rows = HISTORY_SECTIONS.map(name => [
    SECTIONS[name],
    result(name, report),
    day(checks[name].checkedAt),
    sourceNames(checks[name].sources) || '—',
  ]);
  return [
    { kind: 'paragraph', text: `VIN: ${vin ?? 'не указан'}. По состоянию на ${day(asOf)}.` },
    { kind: 'paragraph', text: sentence, bold: true, size: 11, colour: VERDICT_INK[verdict] },
    ...table({ Проверка: 28, Результат: 27, Дата: 14, Источник: 31 }, rows),
  ];
}

function legalRisks(report: VinReport): PdfBlock[] {
  const rows = report.legalRisks.map(({ type, number, date, active, liftedOn, sources }) => [
    number ? `${SECTIONS[type]} №\u00a0${number}` : SECTIONS[type],
    day(date),
    active
      ? { text: `Действует. ${RISK_MEANINGS[type]}`, colour: INK.bad }
      : `Не действует${liftedOn ? ` с ${day(liftedOn)}` : ''}`,
    sourceNames(sources),
  ]);
  return table({ Запись: 28, Дата: 14, Состояние: 36, Источник: 22 }, rows);
}

function mileage({ mileage: { readings, verdict, rollbackKm } }: VinReport): PdfBlock[] {
  const size = rollbackKm === null ? '' : ` Уменьшен не менее чем на ${kilometres(rollbackKm)}.`;
  const rows = readings.map(({ date, mileageKm, doubtful, sources }) => [
    day(date),
    doubtful
      ? { text: `${kilometres(mileageKm)}, под сомнением`, colour: INK.bad }
      : kilometres(mileageKm),
    sourceNames(sources),
  ]);
  return [
    { kind: 'paragraph', text: MILEAGE_VERDICT_NAMES[verdict] + size },
    ...mileageChart(readings),
    ...table({ Дата: 14, Пробег: 36, Источник: 50 }, rows),
  ];
}

function periods(title: string, list: (OwnerPeriod | UsagePeriod)[]): PdfBlock[] {
  return table(
    { [title]: 28, Начало: 14, Окончание: 14, Источник: 44 },
    list.map(({ kind, from, to, sources }) => [
      PERIOD_KINDS[kind],
      day(from),
      day(to),
      sourceNames(sources),
    ]),
  );
}

function service({ serviceRecords }: VinReport): PdfBlock[] {
  return table(
    { Дата: 14, Пробег: 15, Работы: 49, Источник: 22 },
    serviceRecords.map(({ date, mileageKm, work, sources }) => [
      day(date),
      kilometres(mileageKm),
      work,
      sourceNames(sources),
    ]),
  );
}

/** The report in Russian, below the caller's own heading: a contract's annex, or a file to share. */
export function historyPdfBlocks(report: VinReport): PdfBlock[] {
  return [
    ...summary(report),
    ...section('Юридические риски', legalRisks(report)),
    ...section(SECTIONS.accidents, report.accidents.flatMap(accidentBlocks)),
    ...section('Пробег', mileage(report)),
    ...section(SECTIONS.owners, periods('Владелец', report.owners)),
    ...section(SECTIONS.usage, periods('Использование', report.usage)),
    ...section(SECTIONS.service, service(report)),
    { kind: 'paragraph', text: CAVEAT, size: 8, colour: INK.muted },
  ];
}
