import { carForm, type CarForm, type StaffCar } from '@car-marketplace/contract/catalog/records';
import { z } from 'zod';

/** The server's schema, for a form in which an empty VIN field means none. */
export const stockForm = carForm.omit({ city: true }).extend({
  vin: z.preprocess((typed?: string | null) => (typed?.trim() ? typed : null), carForm.shape.vin),
});

export type StockFormValues = z.input<typeof stockForm>;

export function stockFormValues(car: StaffCar | undefined): Partial<StockFormValues> {
  return {
    make: car?.make ?? '',
    model: car?.model ?? '',
    trim: car?.trim ?? '',
    year: car?.year,
    mileageKm: car?.mileageKm,
    priceRub: car?.priceRub,
    body: car?.body,
    fuel: car?.fuel,
    transmission: car?.transmission,
    drive: car?.drive ?? null,
    colour: car?.colour ?? null,
    dealershipId: car?.dealershipId,
    photos: car?.photos ?? [],
    vin: car?.vin ?? '',
    loanAvailable: car?.loanAvailable ?? true,
    status: car?.status ?? 'available',
    listed: car?.listed ?? true,
  };
}

/** Only what this form changed, so that it never undoes a sale or a colleague's edit. */
export function changesTo(car: StaffCar, form: CarForm): Partial<CarForm> {
  const before: Record<string, unknown> = car;
  return Object.fromEntries(
    Object.entries(form).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
    ),
  );
}
