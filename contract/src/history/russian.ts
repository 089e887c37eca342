import type { DamagePlace } from './damage';
import type { NamedSource, OwnerKind, SectionState, Severity, UsageKind } from './values';
import type { LegalRiskType } from './verdicts';

// The report that a buyer reads in the app is annexed to their contract, so both use these words.

export const PLACE_NAMES: Record<DamagePlace, string> = {
  front_right: 'Спереди справа',
  front_side_right: 'Правое переднее крыло или дверь',
  rear_side_right: 'Правое заднее крыло или дверь',
  rear_right: 'Сзади справа',
  rear_left: 'Сзади слева',
  rear_side_left: 'Левое заднее крыло или дверь',
  front_side_left: 'Левое переднее крыло или дверь',
  front_left: 'Спереди слева',
  roof: 'Крыша',
  underbody: 'Днище',
  body_deformed: 'Деформация кузова',
  engine_displaced: 'Смещение двигателя',
  front_axle_displaced: 'Смещение переднего моста',
  rear_axle_displaced: 'Смещение заднего моста',
  fire: 'Возгорание',
};

export const SEVERITY_NAMES: Record<Severity, string> = {
  minor: 'Лёгкие повреждения',
  moderate: 'Средние повреждения',
  severe: 'Тяжёлые повреждения',
  unknown: 'Есть повреждения',
};

export const RISK_NAMES: Record<LegalRiskType, string> = {
  pledge: 'Залог',
  restriction: 'Запрет регистрации',
  wanted: 'Розыск',
};

export const OWNER_NAMES: Record<OwnerKind, string> = {
  person: 'Физическое лицо',
  company: 'Организация',
  unknown: 'Тип не указан',
};

export const USAGE_NAMES: Record<UsageKind, string> = {
  taxi: 'Такси',
  carsharing: 'Каршеринг',
  leasing: 'Лизинг',
};

export const STATE_NAMES: Record<Exclude<SectionState, 'found'>, string> = {
  clear: 'Нет записей',
  unavailable: 'Не удалось проверить',
  not_checked: 'Ещё не проверено',
};

export const SOURCE_NAMES: Record<NamedSource, string> = {
  staff: 'Сотрудник автоцентра',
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
  avtocod_insurers: 'Автокод (страховые случаи)',
  avtocod_repairs: 'Автокод (расчёты ремонта)',
  avtocod_notary: 'Автокод (нотариальная палата)',
  avtocod_credit_bureau: 'Автокод (НБКИ)',
  avtocod_carsharing: 'Автокод (каршеринг)',
  avtocod_leasing: 'Автокод (лизинг)',
};
