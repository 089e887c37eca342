import { useBookings } from '../../hooks/bookings';
import { useOwnedCars } from '../../hooks/garage';
import { useSavedSearches } from '../../hooks/searches';
import { useSellRequests } from '../../hooks/selling';

/** Draws nothing. It keeps these lists current, so they read offline without having been opened. */
export function OwnRecords() {
  useOwnedCars();
  useBookings();
  useSellRequests();
  useSavedSearches();
  return null;
}
