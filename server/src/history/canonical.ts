import { createHash } from 'node:crypto';

/** By code unit, so that no locale changes a report. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

export function distinctSorted(values: readonly string[]): string[] {
  return [...new Set(values)].sort();
}

/** JSON that does not depend on the order of keys, which `jsonb` does not keep. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_, nested: unknown) =>
    typeof nested === 'object' && nested !== null && !Array.isArray(nested)
      ? Object.fromEntries(Object.entries(nested).sort(([a], [b]) => compareText(a, b)))
      : nested,
  );
}

export function contentHash(value: unknown): string {
  return createHash('sha256').update(canonicalJson(value)).digest('hex');
}

/** Oldest first, with the undated last. */
export function compareDates(a: string | null, b: string | null): number {
  return compareText(a ?? 'undated', b ?? 'undated');
}
