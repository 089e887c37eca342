import { carWithYear } from '@car-marketplace/contract/garage/records';
import { PENALTY_PCT_A_YEAR } from '@car-marketplace/contract/loans/limits';
import type { Bilingual, ContractTerm } from '@car-marketplace/contract/loans/records';

import type { Deal } from './deal';
import { en, ru } from './figures';

type Term = [title: Bilingual, text: Bilingual];

const NOT_APPLICABLE = { en: 'Not applicable.', ru: 'Не применимо.' };

function moneyTerms({ offer, schedule, firstPayment, lastPayment }: Deal): Term[] {
  return [
    [
      { en: 'Loan amount', ru: 'Сумма кредита' },
      { en: en.rub(offer.amountRub), ru: ru.rub(offer.amountRub) },
    ],
    [
      { en: 'Term', ru: 'Срок действия договора и срок возврата кредита' },
      {
        en: `${offer.termMonths} months. The loan is repaid by ${en.date(lastPayment.date)}. The contract lasts until both parties have performed it.`,
        ru: `${offer.termMonths} мес. Срок возврата кредита — ${ru.date(lastPayment.date)}. Договор действует до полного исполнения обязательств сторонами.`,
      },
    ],
    [
      { en: 'Currency', ru: 'Валюта кредита' },
      { en: 'Russian roubles.', ru: 'Российский рубль.' },
    ],
    [
      { en: 'Interest rate', ru: 'Процентная ставка' },
      {
        en: `${en.percent(offer.ratePct)} a year, fixed for the whole term.`,
        ru: `${ru.percent(offer.ratePct)} годовых, не меняется в течение всего срока.`,
      },
    ],
    [{ en: 'Exchange rate', ru: 'Порядок определения курса иностранной валюты' }, NOT_APPLICABLE],
    [
      { en: 'Payments', ru: 'Количество, размер и сроки платежей' },
      {
        en: `${schedule.length} monthly payments of ${en.rub(offer.monthlyRub)}, except the last, which is ${en.kop(lastPayment.paymentKop)}. The first is due on ${en.date(firstPayment.date)} and the last on ${en.date(lastPayment.date)}. The schedule gives every date.`,
        ru: `Количество платежей — ${schedule.length}, ежемесячно по ${ru.rub(offer.monthlyRub)}; последний платёж — ${ru.kop(lastPayment.paymentKop)}. Дата первого платежа — ${ru.date(firstPayment.date)}, последнего — ${ru.date(lastPayment.date)}. Все даты указаны в графике платежей (приложение 1).`,
      },
    ],
    [
      { en: 'Early repayment', ru: 'Изменение платежей при частичном досрочном возврате' },
      {
        en: 'You may repay all or part of the loan early, free of charge. You choose whether the payment or the term gets smaller, and the lender gives you a new schedule.',
        ru: 'Заёмщик вправе вернуть кредит досрочно полностью или частично без комиссии. По выбору заёмщика уменьшается размер платежа или срок кредита; кредитор предоставляет новый график.',
      },
    ],
    [
      { en: 'Ways to pay', ru: 'Способы исполнения обязательств, в том числе бесплатный' },
      {
        en: "By transfer from any bank, at that bank's fees. Free of charge: in cash at the lender's offices and cash machines, or by transfer from an account with the lender.",
        ru: 'Переводом из любого банка по его тарифам. Бесплатно: наличными в отделениях и банкоматах кредитора или переводом со счёта, открытого у кредитора.',
      },
    ],
  ];
}

function securityTerms({ offer, car, dealership }: Deal): Term[] {
  const title = carWithYear(car);
  const downPaymentRub = car.priceRub - offer.amountRub;
  return [
    [
      { en: 'Other required contracts', ru: 'Обязанность заёмщика заключить иные договоры' },
      offer.requiredCostRub > 0
        ? {
            en: `The contract to buy the car, and insurance that costs ${en.rub(offer.requiredCostRub)}. You pay for the insurance on day one. It counts towards the full cost and is not added to the loan.`,
            ru: `Договор купли-продажи автомобиля и договор страхования стоимостью ${ru.rub(offer.requiredCostRub)}. Страхование оплачивается в день выдачи кредита, учтено в полной стоимости кредита и в сумму кредита не включается.`,
          }
        : {
            en: 'The contract to buy the car. The lender requires no insurance.',
            ru: 'Договор купли-продажи автомобиля. Страхование для получения кредита не требуется.',
          },
    ],
    [
      { en: 'Security', ru: 'Обеспечение исполнения обязательств' },
      {
        en: `The car (${title}, VIN ${car.vin}) is pledged to the lender until the loan is repaid, at a value of ${en.rub(car.priceRub)}. You keep and use it, but may not sell it without the lender's consent.`,
        ru: `Залог приобретаемого автомобиля (${title} г. в., VIN ${car.vin}) до полного возврата кредита. Залоговая стоимость — ${ru.rub(car.priceRub)}. Автомобиль остаётся у заёмщика; продать его без согласия кредитора нельзя.`,
      },
    ],
    [
      { en: 'Purpose', ru: 'Цели использования кредита' },
      {
        en: `To buy the car. The lender pays the loan straight to the dealership, ${dealership.name}. You pay the dealership a down payment of ${en.rub(downPaymentRub)}.`,
        ru: `Оплата автомобиля. Кредитор перечисляет сумму кредита продавцу: ${dealership.name}. Первоначальный взнос ${ru.rub(downPaymentRub)} заёмщик вносит продавцу самостоятельно.`,
      },
    ],
  ];
}

const STANDING_TERMS: Term[] = [
  [
    { en: 'Penalties', ru: 'Ответственность заёмщика, размер неустойки' },
    {
      en: `${PENALTY_PCT_A_YEAR}% a year on an overdue amount, for the days that it is overdue.`,
      ru: `${PENALTY_PCT_A_YEAR}% годовых от суммы просроченной задолженности за время просрочки.`,
    },
  ],
  [
    { en: 'Assignment', ru: 'Уступка кредитором прав по договору' },
    {
      en: 'The lender may pass its rights to a third party only with your separate written consent.',
      ru: 'Уступка прав (требований) третьим лицам возможна только с отдельного письменного согласия заёмщика.',
    },
  ],
  [
    { en: 'General terms', ru: 'Согласие заёмщика с общими условиями договора' },
    {
      en: "By signing you agree to the lender's published general terms. Where they differ from these terms, these apply.",
      ru: 'Подписывая договор, заёмщик соглашается с опубликованными общими условиями кредитора. При расхождении применяются индивидуальные условия.',
    },
  ],
  [
    { en: 'Paid services', ru: 'Услуги кредитора за отдельную плату' },
    { en: 'None.', ru: 'Не оказываются.' },
  ],
  [
    { en: 'Communication', ru: 'Способ обмена информацией между кредитором и заёмщиком' },
    {
      en: "By SMS and calls to the phone number in the contract, by post, and at the lender's offices.",
      ru: 'СМС и звонки на номер заёмщика, указанный в договоре, почтовые отправления, обращения в отделения кредитора.',
    },
  ],
];

/** The sixteen individual terms, in the order of the Bank of Russia's table. They name no person. */
export function individualTerms(deal: Deal): ContractTerm[] {
  return [...moneyTerms(deal), ...securityTerms(deal), ...STANDING_TERMS].map(
    ([title, text], before) => ({ number: before + 1, title, text }),
  );
}
