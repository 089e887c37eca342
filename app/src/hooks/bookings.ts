import type {
  Booking,
  ServiceJob,
  ServiceReadings,
  SlotQuery,
  StaffBookingQuery,
} from '@car-marketplace/contract/bookings/records';
import { useQuery } from '@tanstack/react-query';

import { useLanguage, useT } from '../i18n';
import { bookingDesk, bookings } from '../services/bookings';
import { keptOffline } from '../services/offlineCache';
import { allOwnerKeys, ownerKeys } from './ownerKeys';
import { useWrite, type WriteOptions } from './write';

const DESK_REFRESH_MS = 30_000;
const refreshes = allOwnerKeys;

export function useServiceJobs() {
  return useQuery({ ...keptOffline, queryKey: ['service-jobs'], queryFn: bookings.jobs });
}

export function useJobName(): (job: ServiceJob) => string {
  const english = useLanguage() === 'en';
  return ({ name, englishName }) => (english ? englishName : null) ?? name;
}

/** What a booking is for: its job, or else its kind. */
export function useBookingPurpose({ kind, serviceJob }: Booking): string {
  const t = useT();
  const jobName = useJobName();
  return serviceJob ? jobName(serviceJob) : t(`bookings.kinds.${kind}`);
}

export function useSlots(dealershipId: string, query: SlotQuery) {
  return useQuery({
    queryKey: [...ownerKeys.slots, dealershipId, query],
    queryFn: () => bookings.slots(dealershipId, query),
    gcTime: 0,
  });
}

export function useBookings() {
  return useQuery({ ...keptOffline, queryKey: ownerKeys.bookings, queryFn: bookings.list });
}

export function useBook(options: WriteOptions) {
  return useWrite(bookings.book, { refreshes, ...options });
}

export function useCancelBooking(id: string, options: WriteOptions) {
  return useWrite(() => bookings.cancel(id), { refreshes, ...options });
}

export type DeskView = 'day' | 'unconfirmed';

export function useDeskBookings(view: DeskView, query: StaffBookingQuery) {
  return useQuery({
    queryKey: [...ownerKeys.bookings, view, query],
    queryFn: () =>
      view === 'day' ? bookingDesk.day(query) : bookingDesk.unconfirmed(query.dealershipId),
    refetchInterval: DESK_REFRESH_MS,
  });
}

export function useAnswerBooking(id: string, answer: 'confirm' | 'cancel', options?: WriteOptions) {
  return useWrite(() => bookingDesk[answer](id), { refreshes, ...options });
}

export function useFinishBooking(id: string, options?: WriteOptions) {
  const finish = (readings: Partial<ServiceReadings>) => bookingDesk.finish(id, readings);
  return useWrite(finish, { refreshes, ...options });
}
