import {
  type CarForm,
  MAX_CAR_PHOTOS,
  type StaffCar,
} from '@car-marketplace/contract/catalog/records';
import { type Control, useController, useWatch } from 'react-hook-form';

import { useCarOptions } from '../../hooks/carWords';
import { useDealerships } from '../../hooks/dealerships';
import { useT } from '../../i18n';
import type { StockFormValues } from '../../utils/stockForm';
import { PhotosField } from '../photos/PhotosField';
import {
  Card,
  CardsSkeleton,
  FormAmount,
  FormChoice,
  FormSelect,
  FormSwitch,
  FormText,
  Loaded,
  Section,
} from '../ui';

interface FieldsProps {
  control: Control<StockFormValues, unknown, CarForm>;
  /** Undefined for a car that is not yet published. */
  car: StaffCar | undefined;
}

export function CarFields({ control, car }: FieldsProps) {
  const t = useT();
  const options = useCarOptions();
  const notStated = { value: null, label: t('stock.notStated') };
  return (
    <Section title={t('stock.car')}>
      <Card>
        {(['make', 'model', 'trim'] as const).map(name => (
          <FormText
            key={name}
            control={control}
            name={name}
            label={t(`catalog.field.${name}`)}
            autoCorrect={false}
          />
        ))}
        <FormAmount
          control={control}
          name="year"
          label={t('catalog.field.year')}
          grouped={false}
          maxLength={4}
        />
        <FormAmount
          control={control}
          name="mileageKm"
          label={t('catalog.field.mileage')}
          suffix={t('common.units.km')}
        />
        <FormText
          control={control}
          name="vin"
          label={t('catalog.field.vin')}
          hint={t('stock.vinHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          editable={!car?.hold}
        />
        {(['body', 'fuel', 'transmission'] as const).map(name => (
          <FormChoice
            key={name}
            control={control}
            name={name}
            label={t(`catalog.field.${name}`)}
            options={options[name]}
          />
        ))}
        {(['drive', 'colour'] as const).map(name => (
          <FormSelect
            key={name}
            control={control}
            name={name}
            label={t(`catalog.field.${name}`)}
            options={[notStated, ...options[name]]}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SaleFields({ control, car }: FieldsProps) {
  const t = useT();
  const options = useCarOptions();
  const dealerships = useDealerships();
  const vin = useWatch({ control, name: 'vin' });
  return (
    <Section title={t('stock.sale')}>
      <Card>
        <FormAmount
          control={control}
          name="priceRub"
          label={t('catalog.field.price')}
          suffix="₽"
          editable={!car?.hold}
        />
        <Loaded query={dealerships} skeleton={<CardsSkeleton count={1} />}>
          {all => (
            <FormSelect
              control={control}
              name="dealershipId"
              label={t('catalog.dealership')}
              options={all.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
        </Loaded>
        <FormSwitch
          control={control}
          name="loanAvailable"
          label={t('catalog.filters.loanAvailable')}
          hint={vin?.trim() ? undefined : t('stock.loanNeedsVin')}
        />
        {car && !car.hold && (
          <>
            <FormSwitch control={control} name="listed" label={t('stock.listed')} />
            <FormChoice
              control={control}
              name="status"
              label={t('catalog.field.status')}
              options={options.status}
            />
          </>
        )}
      </Card>
    </Section>
  );
}

export function StockPhotos(props: FieldsProps & { onPendingChange: (pending: boolean) => void }) {
  const { control, car, onPendingChange } = props;
  const t = useT();
  const { field } = useController({ control, name: 'photos' });
  const hidden = car?.hiddenPhotoCount;
  return (
    <Card>
      <PhotosField
        label={t('stock.photos')}
        hint={hidden ? t('stock.hiddenPhotos', { hidden }) : t('stock.photosHint')}
        value={field.value ?? []}
        onChange={field.onChange}
        max={MAX_CAR_PHOTOS}
        visibility="public"
        onPendingChange={onPendingChange}
      />
    </Card>
  );
}
