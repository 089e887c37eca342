import type { DamagePlace } from '@car-marketplace/contract/history/damage';
import {
  type HistoryConcern,
  type HistorySection,
  isNamedSource,
  type MileageVerdict,
  type NamedSource,
  type OwnerKind,
  type SectionState,
  type Severity,
  type UsageKind,
} from '@car-marketplace/contract/history/values';
import type { HistoryVerdict, LegalRiskType } from '@car-marketplace/contract/history/verdicts';

// The printed report is an annex to a Russian contract, so it is in Russian only.

export const VERDICTS: Record<HistoryVerdict, string> = {
  blocked: 'Есть действующие юридические риски',
  attention: 'История требует внимания',
  incomplete: 'История проверена не полностью',
  clean: 'ДТП и действующих юридических рисков не зарегистрировано',
};

export const CONCERNS: Record<HistoryConcern, string> = {
  accident: 'ДТП',
  mileage: 'сомнительный пробег',
  taxi: 'работа в такси',
  carsharing: 'работа в каршеринге',
};

export const SECTIONS: Record<HistorySection, string> = {
  accidents: 'ДТП',
  pledge: 'Залог',
  restriction: 'Запрет регистрации',
  wanted: 'Розыск',
  service: 'Обслуживание',
  mileage: 'Записи о пробеге',
  owners: 'Владельцы',
  usage: 'Такси, каршеринг, лизинг',
};

export const STATES: Record<SectionState, string> = {
  found: 'Есть записи',
  clear: 'Нет записей',
  unavailable: 'Не удалось проверить',
  not_checked: 'Ещё не проверено',
};

export const RISK_MEANINGS: Record<LegalRiskType, string> = {
  pledge: 'Кредитор может забрать автомобиль за чужой долг даже после покупки.',
  restriction: 'Автомобиль не поставят на учёт, пока запрет не снят.',
  wanted: 'Полиция может изъять автомобиль.',
};

export const SEVERITY_NAMES: Record<Severity, string> = {
  minor: 'лёгкие повреждения',
  moderate: 'средние повреждения',
  severe: 'тяжёлые повреждения',
  unknown: 'повреждения зафиксированы',
};

export const PLACES: Record<DamagePlace, string> = {
  front_right: 'перед справа',
  front_side_right: 'правое переднее крыло или дверь',
  rear_side_right: 'правое заднее крыло или дверь',
  rear_right: 'зад справа',
  rear_left: 'зад слева',
  rear_side_left: 'левое заднее крыло или дверь',
  front_side_left: 'левое переднее крыло или дверь',
  front_left: 'перед слева',
  roof: 'крыша',
  underbody: 'днище',
  body_deformed: 'деформация кузова',
  engine_displaced: 'смещение двигателя',
  front_axle_displaced: 'смещение переднего моста',
  rear_axle_displaced: 'смещение заднего моста',
  fire: 'возгорание',
};

export const MILEAGE_VERDICT_NAMES: Record<MileageVerdict, string> = {
  unknown: 'Пробег не с чем сравнить: других показаний нет.',
  consistent: 'Показания не противоречат друг другу.',
  discrepancy: 'Одно показание не согласуется с остальными: это опечатка или скрутка.',
  rollback: 'Признаки скрутки пробега.',
};

export const PERIOD_KINDS: Record<OwnerKind | UsageKind, string> = {
  person: 'Физическое лицо',
  company: 'Юридическое лицо',
  unknown: 'Не указан',
  taxi: 'Такси',
  carsharing: 'Каршеринг',
  leasing: 'Лизинг',
};

const SOURCES: Record<NamedSource, string> = {
  staff: 'Сотрудник дилера',
  own_workshop: 'Наш сервис',
  listing: 'Объявление',
  traffic_police: 'Госавтоинспекция',
  pledge_register: 'Реестр залогов',
  bailiffs: 'Судебные приставы',
  insurers: 'Страховые компании',
  inspection: 'Техосмотр',
  dealer_service: 'Дилерский сервис',
  taxi_register: 'Реестр такси',
  avtocod: 'Автокод',
  avtocod_insurers: 'Автокод: страховые случаи',
  avtocod_repairs: 'Автокод: расчёты ремонта',
  avtocod_notary: 'Автокод: нотариальная палата',
  avtocod_credit_bureau: 'Автокод: НБКИ',
  avtocod_carsharing: 'Автокод: каршеринг',
  avtocod_leasing: 'Автокод: лизинг',
};

export function sourceNames(sources: readonly string[]): string {
  return sources.map(source => (isNamedSource(source) ? SOURCES[source] : source)).join(', ');
}

/** A date, or an instant's day in UTC, as 31.12.2026. */
export function day(iso: string | null): string {
  return iso ? iso.slice(0, 10).split('-').reverse().join('.') : '—';
}

const grouped = new Intl.NumberFormat('ru-RU');

export function kilometres(km: number | null): string {
  return km === null ? '—' : `${grouped.format(km)}\u00a0км`;
}
