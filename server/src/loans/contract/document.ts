import { carWithYear } from '@car-marketplace/contract/garage/records';
import { needsDebtWarning } from '@car-marketplace/contract/loans/limits';
import { KOPECKS_IN_RUB, totalInterestKop } from '@car-marketplace/contract/loans/maths';
import type { ContractTerm, LegalChecks } from '@car-marketplace/contract/loans/records';
import { displayPhone } from '@car-marketplace/contract/phone';

import { INK, type PdfBlock, type PdfDocument } from '../../platform/pdf/document';
import { fullNameOf } from '../dossier';
import { BOX_SIDE, BOXES_LEFT, costBoxes, LARGEST_TYPE } from './costBoxes';
import type { Deal } from './deal';
import { ru } from './figures';

/** Up to this term the law caps all charges at the amount borrowed. */
const CAPPED_TERM_MONTHS = 12;

const LEGAL_NOTICES = {
  fresh: null,
  stale: 'Проверки автомобиля на залог, ограничения и розыск устарели.',
  missing: 'Автомобиль не проверен полностью на залог, ограничения и розыск.',
};

// Headings are larger than the cost boxes' type, so page one makes do with bold text.
function caption(text: string): PdfBlock {
  return { kind: 'paragraph', text, bold: true, size: LARGEST_TYPE };
}

function note(text: string, bold = false): PdfBlock {
  return { kind: 'paragraph', text, bold, size: 8.5 };
}

/** Typed line breaks could stretch a row past the page, or pass for a line of the contract. */
function lines(...texts: (string | null)[]): string {
  return texts.flatMap(text => text?.replace(/\s+/g, ' ') ?? []).join('\n');
}

function masthead({ offer, number, date, acceptBy }: Deal): PdfBlock {
  const line = { kind: 'text', x: 0, width: BOXES_LEFT - 12, size: LARGEST_TYPE } as const;
  return {
    kind: 'drawing',
    height: BOX_SIDE + 4,
    shapes: [
      { ...line, y: 0, bold: true, text: 'ДОГОВОР ПОТРЕБИТЕЛЬСКОГО КРЕДИТА НА ПОКУПКУ АВТОМОБИЛЯ' },
      { ...line, y: 60, text: `№ ${number}\nот ${ru.date(date)}` },
      {
        ...line,
        y: 96,
        size: 8.5,
        colour: INK.muted,
        text: `Принять эти условия можно до ${ru.date(acceptBy)}. При подписании в другой день договор составляется заново, с новыми датами платежей.`,
      },
      ...costBoxes(offer),
    ],
  };
}

function notices({ offer }: Deal, legalChecks: LegalChecks): PdfBlock[] {
  const legalNotice = LEGAL_NOTICES[legalChecks];
  return [
    offer.termMonths <= CAPPED_TERM_MONTHS &&
      'Проценты, неустойка, иные меры ответственности и плата за услуги кредитора не начисляются после того, как их сумма достигнет 100 процентов суммы кредита.',
    needsDebtWarning(offer) &&
      `Долговая нагрузка заёмщика — ${ru.percent(offer.debtBurdenPct)}: на платежи по кредитам будет уходить больше половины дохода. Есть риск не исполнить обязательства и заплатить неустойку.`,
    legalNotice && `${legalNotice} Он будет передан только после новой проверки.`,
  ].flatMap(text => (text ? note(text, true) : []));
}

function parties({ borrower, phone, offer, dealership, car }: Deal): PdfBlock {
  const { series, number, issueDate, issuedBy, issueId } = borrower.passport;
  const office = issueId ? `, код подразделения ${issueId}` : '';
  return {
    kind: 'table',
    columns: [{ width: 1 }, { width: 5 }],
    rows: [
      ['Кредитор', lines(offer.bank, offer.bankDetails)],
      [
        'Заёмщик',
        lines(
          `${fullNameOf(borrower)}, дата рождения ${ru.date(borrower.birthDate)}`,
          `Паспорт ${series} ${number}, выдан ${ru.date(issueDate)}, ${issuedBy}${office}`,
          `ИНН ${borrower.inn}, телефон ${displayPhone(phone)}`,
        ),
      ],
      ['Продавец', `${dealership.name}, ${dealership.city}, ${dealership.address}`],
      ['Автомобиль', `${carWithYear(car)} г. в., VIN ${car.vin}, цена ${ru.rub(car.priceRub)}`],
    ],
  };
}

function termsTable(terms: ContractTerm[]): PdfBlock {
  return {
    kind: 'table',
    columns: [
      { title: '№', width: 1, align: 'right' },
      { title: 'Условие', width: 6.5 },
      { title: 'Содержание условия', width: 12 },
    ],
    rows: terms.map(({ number, title, text }) => [String(number), title.ru, text.ru]),
  };
}

function signatureClause({ phone }: Deal): PdfBlock[] {
  return [
    caption('Подписание'),
    note(
      `Заёмщик подписывает договор простой электронной подписью: вводит в приложении одноразовый код из СМС, отправленного на номер ${displayPhone(phone)}. Код относится только к этому файлу, который определяется по его хеш-сумме SHA-256. Время подписания и хеш-сумма записываются в файл доказательств, доступный заёмщику в приложении.`,
    ),
    note(
      'До передачи автомобиля заёмщик может бесплатно отказаться от кредита в приложении. Частью договора являются график платежей (приложение 1) и история автомобиля на дату договора (приложение 2).',
    ),
  ];
}

function scheduleAnnex({ schedule, offer }: Deal): PdfBlock[] {
  const interestKop = totalInterestKop(schedule);
  const principalKop = offer.amountRub * KOPECKS_IN_RUB;
  const totals = [principalKop + interestKop, interestKop, principalKop].map(ru.kopecks);
  const insurance =
    offer.requiredCostRub > 0
      ? ` и обязательного страхования (${ru.rub(offer.requiredCostRub)})`
      : '';
  const amounts = ['Платёж, ₽', 'Проценты, ₽', 'Основной долг, ₽', 'Остаток долга, ₽'];
  return [
    { kind: 'heading', level: 2, text: 'Приложение 1. График платежей' },
    {
      kind: 'table',
      size: 8,
      columns: [
        { title: '№', width: 1, align: 'right' },
        { title: 'Дата', width: 2.4 },
        ...amounts.map(title => ({ title, width: 3.8, align: 'right' as const })),
      ],
      rows: [
        ...schedule.map((row, before) => [
          String(before + 1),
          ru.date(row.date),
          ...[row.paymentKop, row.interestKop, row.principalKop, row.balanceKop].map(ru.kopecks),
        ]),
        ['', 'Итого', ...totals].map(text => ({ text, bold: true })),
      ],
    },
    note(
      `Полная стоимость кредита — ${ru.kop(offer.pskKop)}. Она состоит из процентов${insurance}. Проценты за месяц равны остатку долга, умноженному на 1/12 годовой ставки.`,
    ),
  ];
}

export function contractDocument(
  deal: Deal,
  terms: ContractTerm[],
  history: { legalChecks: LegalChecks; annex: PdfBlock[] },
): PdfDocument {
  const title = `Кредитный договор № ${deal.number} от ${ru.date(deal.date)}`;
  return {
    title,
    createdAt: deal.madeAt,
    footer: title,
    blocks: [
      masthead(deal),
      ...notices(deal, history.legalChecks),
      parties(deal),
      caption('Индивидуальные условия договора потребительского кредита'),
      termsTable(terms),
      ...signatureClause(deal),
      ...scheduleAnnex(deal),
      { kind: 'pageBreak' },
      { kind: 'heading', level: 2, text: 'Приложение 2. История автомобиля на дату договора' },
      ...history.annex,
    ],
  };
}
