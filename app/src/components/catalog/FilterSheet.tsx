import type { CarFilters } from '@car-marketplace/contract/catalog/records';
import { StyleSheet } from 'react-native';

import { useCarOptions } from '../../hooks/carWords';
import { useCarCount, useCarFacets } from '../../hooks/catalog';
import { useCityName } from '../../hooks/reference';
import { useSettled } from '../../hooks/settled';
import { useFormat, useT } from '../../i18n';
import { textRoom } from '../../theme';
import {
  AmountField,
  Button,
  Card,
  ChoiceField,
  ErrorNotice,
  type Option,
  Row,
  RowGroup,
  Select,
  Sheet,
  Stack,
  SwitchRow,
} from '../ui';

export interface FiltersProps {
  filters: CarFilters;
  onChange: (filters: CarFilters) => void;
}

interface FilterSheetProps extends FiltersProps {
  visible: boolean;
  onApply: () => void;
  onClose: () => void;
}

/** Edits a draft: the catalog behind it changes only when the draft is applied. */
export function FilterSheet({ visible, onApply, onClose, ...draft }: FilterSheetProps) {
  const t = useT();
  return (
    <Sheet
      tall
      visible={visible}
      title={t('catalog.filters.title')}
      onClose={onClose}
      action={
        <Button
          variant="plain"
          label={t('catalog.filters.reset')}
          onPress={() => draft.onChange({ q: draft.filters.q })}
        />
      }
      footer={<ShowCarsButton filters={draft.filters} onPress={onApply} />}
    >
      <NameFilters {...draft} />
      <NumberFilters {...draft} />
      <RowGroup>
        {(['loanAvailable', 'noAccidents'] as const).map(name => (
          <SwitchRow
            key={name}
            label={t(`catalog.filters.${name}`)}
            value={draft.filters[name] ?? false}
            onChange={on => draft.onChange({ ...draft.filters, [name]: on })}
          />
        ))}
      </RowGroup>
      <BuildFilters {...draft} />
    </Sheet>
  );
}

function ShowCarsButton({ filters, onPress }: { filters: CarFilters; onPress: () => void }) {
  const t = useT();
  const format = useFormat();
  const count = useCarCount(useSettled(filters));
  const label =
    count === undefined
      ? t('catalog.filters.show')
      : t('catalog.filters.showTotal', { count, total: format.number(count) });
  return <Button large label={label} onPress={onPress} />;
}

function useWithAny() {
  const any = { value: undefined, label: useT()('common.any') };
  return <Value,>(options: Option<Value>[]): Option<Value | undefined>[] => [any, ...options];
}

/** The chosen name stays on offer even when no car in stock has it any more. */
function named(names: string[], chosen: string | undefined, word = (name: string) => name) {
  return [...new Set(chosen ? [...names, chosen] : names)].map(value => ({
    value,
    label: word(value),
  }));
}

function NameFilters({ filters, onChange }: FiltersProps) {
  const t = useT();
  const withAny = useWithAny();
  const cityName = useCityName();
  const facets = useCarFacets();
  const { makes = [], cities = [] } = facets.data ?? {};
  const models = makes.find(make => make.name === filters.make)?.models ?? [];
  return (
    <Card>
      {!facets.data && <ErrorNotice error={facets.error} />}
      <Row top wrap gap="md">
        <Stack style={styles.half}>
          <Select
            label={t('catalog.field.make')}
            options={withAny(
              named(
                makes.map(make => make.name),
                filters.make,
              ),
            )}
            value={filters.make}
            onChange={make => onChange({ ...filters, make, model: undefined })}
          />
        </Stack>
        <Stack style={styles.half}>
          <Select
            label={t('catalog.field.model')}
            options={withAny(named(models, filters.model))}
            value={filters.model}
            disabled={!filters.make && !filters.model}
            onChange={model => onChange({ ...filters, model })}
          />
        </Stack>
      </Row>
      <Select
        label={t('catalog.field.city')}
        options={withAny(named(cities, filters.city, cityName))}
        value={filters.city}
        onChange={city => onChange({ ...filters, city })}
      />
    </Card>
  );
}

type NumberFilter = `${'price' | 'year'}${'Min' | 'Max'}` | 'mileageMax' | 'monthlyMax';

const RANGES = [
  { min: 'priceMin', max: 'priceMax', look: { suffix: '₽' } },
  { min: 'yearMin', max: 'yearMax', look: { grouped: false, maxLength: 4 } },
] as const;

const isUpsideDown = (min = 0, max = Infinity) => max < min;

function NumberFilters({ filters, onChange }: FiltersProps) {
  const t = useT();
  const settled = useSettled(filters);
  const bind = (name: NumberFilter) => ({
    label: t(`catalog.filters.${name}`),
    value: filters[name],
    onChange: (amount: number | null) => onChange({ ...filters, [name]: amount ?? undefined }),
  });
  return (
    <Card>
      {RANGES.map(({ min, max, look }) => (
        <Row key={min} top wrap gap="md">
          <Stack style={styles.half}>
            <AmountField {...bind(min)} {...look} />
          </Stack>
          <Stack style={styles.half}>
            <AmountField
              {...bind(max)}
              {...look}
              hint={
                isUpsideDown(settled[min], settled[max])
                  ? t('catalog.filters.upsideDown')
                  : undefined
              }
            />
          </Stack>
        </Row>
      ))}
      <AmountField {...bind('mileageMax')} suffix={t('common.units.km')} />
      <AmountField {...bind('monthlyMax')} suffix="₽" hint={t('catalog.filters.monthlyHint')} />
    </Card>
  );
}

function BuildFilters({ filters, onChange }: FiltersProps) {
  const t = useT();
  const withAny = useWithAny();
  const options = useCarOptions();
  return (
    <Card>
      {(['body', 'fuel', 'transmission', 'drive'] as const).map(name => (
        <ChoiceField
          key={name}
          label={t(`catalog.field.${name}`)}
          options={withAny<string>(options[name])}
          value={filters[name]}
          onChange={value => onChange({ ...filters, [name]: value })}
        />
      ))}
    </Card>
  );
}

// Two to a line, or one where a narrow phone or large text would cut a price short.
const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(132) },
});
