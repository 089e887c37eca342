import { carWithYear } from '@car-marketplace/contract/garage/records';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useOwnedCars } from '../../hooks/garage';
import { useT } from '../../i18n';
import { factLine } from '../../utils/cars';
import { Button, Field, Loaded, Select, Skeleton, Stack } from '../ui';

interface OwnedCarFieldProps {
  /** The car's id. */
  value: string | null | undefined;
  onChange: (id: string) => void;
  /** Already in words. */
  error?: string;
}

/** Picks one of the user's cars, or adds one. The newest is picked for them, also once added. */
export function OwnedCarField({ value, onChange, error }: OwnedCarFieldProps) {
  const t = useT();
  const navigation = useNavigation();
  const cars = useOwnedCars();
  const newestId = cars.data?.[0]?.id;
  const pick = useEffectEvent(onChange);
  // A field that comes back into view keeps the choice that was made in it.
  const lastOfferedId = useRef(value ? newestId : undefined);
  useEffect(() => {
    if (newestId && newestId !== lastOfferedId.current) pick(newestId);
    lastOfferedId.current = newestId;
  }, [newestId]);

  const label = t('garage.car');
  const add = { label: t('garage.add'), onPress: () => navigation.navigate('OwnedCar') };
  return (
    <Loaded query={cars} skeleton={<Skeleton height={74} />}>
      {owned =>
        owned.length === 0 ? (
          <Field label={label} error={error}>
            <Button {...add} icon="plus" variant="secondary" />
          </Field>
        ) : (
          <Stack gap="xs">
            <Select
              label={label}
              options={owned.map(car => ({
                value: car.id,
                label: factLine(carWithYear(car), car.plate),
              }))}
              value={value}
              onChange={onChange}
              error={error}
            />
            <Button {...add} icon="plus" variant="plain" />
          </Stack>
        )
      }
    </Loaded>
  );
}
