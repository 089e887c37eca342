import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

const RECOUNT_MS = 30_000;

/** Counted whenever the screen comes into view, and again while it stays there. */
export function useQueueCount(queue: string, count: () => Promise<number>): number | undefined {
  return useQuery({
    queryKey: ['staff-queue', queue],
    queryFn: () => count(),
    enabled: useIsFocused(),
    refetchInterval: RECOUNT_MS,
  }).data;
}
