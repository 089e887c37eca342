import type { HistoryCheck } from '@car-marketplace/contract/history/checks';
import type { StoredCheck } from '@car-marketplace/contract/history/records';
import type { GapKind } from '@car-marketplace/contract/history/values';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { carHistory } from '../services/history';
import { carKeys } from './catalog';
import { useWrite, type WriteOptions } from './write';

export const historyKeys = {
  all: ['history'],
  report: (carId: string) => ['history', 'report', carId],
  file: (vin: string) => ['history', 'file', vin],
  gaps: (kind: GapKind | undefined) => ['history', 'gaps', kind],
} as const;

/** Never kept offline: an old copy could show as clean a car that no longer is. */
export function useHistoryReport(carId: string) {
  return useQuery({ queryKey: historyKeys.report(carId), queryFn: () => carHistory.report(carId) });
}

export function useShareReport() {
  return useWrite(carHistory.share);
}

export function useHistoryFile(vin: string) {
  return useQuery({ queryKey: historyKeys.file(vin), queryFn: () => carHistory.file(vin) });
}

export function useHistoryGaps(kind: GapKind | undefined) {
  return useInfiniteQuery({
    queryKey: historyKeys.gaps(kind),
    queryFn: ({ pageParam }) => carHistory.gaps({ kind, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
}

const refreshes = [historyKeys.all, carKeys.all];

export function useAddCheck(vin: string, options?: WriteOptions<StoredCheck, HistoryCheck>) {
  return useWrite((check: HistoryCheck) => carHistory.addCheck(vin, check), {
    ...options,
    refreshes,
  });
}

export function useRetractCheck() {
  return useWrite(({ vin, id }: StoredCheck) => carHistory.retract({ vin, id }), { refreshes });
}
