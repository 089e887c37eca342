import type {
  HistoryChange,
  HistoryEvent,
  VinReport,
} from '@car-marketplace/contract/history/records';

import { canonicalJson, contentHash } from './canonical';

type Findings = Pick<VinReport, 'timeline'>;

/** A finding is the same finding whoever confirms it, and whenever. */
function contentOf({ sources, ...finding }: HistoryEvent): string {
  return canonicalJson(finding);
}

/** Two reports have the same fingerprint exactly when `historyChanges` finds nothing between them. */
export function historyFingerprint({ timeline }: Findings): string {
  return contentHash(timeline.map(contentOf).sort());
}

export function historyChanges(before: Findings, after: Findings): HistoryChange[] {
  const seen = new Map(before.timeline.map(event => [event.id, contentOf(event)]));
  const remaining = new Set(after.timeline.map(({ id }) => id));
  return [
    ...after.timeline
      .filter(event => seen.get(event.id) !== contentOf(event))
      .map((event): HistoryChange => ({ change: seen.has(event.id) ? 'changed' : 'added', event })),
    ...before.timeline
      .filter(({ id }) => !remaining.has(id))
      .map((event): HistoryChange => ({ change: 'removed', event })),
  ];
}
