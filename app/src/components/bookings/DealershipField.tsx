import type { Dealership } from '@car-marketplace/contract/dealerships/records';

import { useCityName } from '../../hooks/reference';
import { useT } from '../../i18n';
import { Field, Select, Text } from '../ui';

interface DealershipFieldProps {
  dealerships: Dealership[];
  value: Dealership | undefined;
  onChange: (id: string) => void;
  error?: string;
}

/** With only one to choose from, it just names it. */
export function DealershipField({ dealerships, value, onChange, error }: DealershipFieldProps) {
  const cityName = useCityName();
  const label = useT()('bookings.dealership');
  const hint = value && `${cityName(value.city)}, ${value.address}`;
  if (value && dealerships.length === 1) {
    return (
      <Field label={label} hint={hint}>
        <Text>{value.name}</Text>
      </Field>
    );
  }
  const options = dealerships.map(({ id, name, city }) => ({
    value: id,
    label: name.includes(cityName(city)) ? name : `${name}, ${cityName(city)}`,
  }));
  return (
    <Select
      label={label}
      hint={hint}
      error={error}
      options={options}
      value={value?.id}
      onChange={onChange}
    />
  );
}
