const UNIT = /(?:₽|руб(?:\.|лей|ля|ль)?|р\.?|rub|rur|км\.?|km)$/i;

// A separator before exactly three digits groups thousands; before one or two, it starts kopecks.
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:\.\d{3})+)(?:[.,](\d{1,2}))?$/;

/** Whole roubles or kilometres from text as people type or paste it; null if it is no amount. */
export function parseAmount(typed: string): number | null {
  const bare = typed
    .replace(/[\s'’]/g, '')
    .replace(UNIT, '')
    .replace(/^₽/, '');
  const [, whole, fraction = '0'] = AMOUNT.exec(bare) ?? [];
  if (whole === undefined) return null;
  const amount = Math.round(Number(`${whole.replace(/\D/g, '')}.${fraction}`));
  return Number.isSafeInteger(amount) ? amount : null;
}
