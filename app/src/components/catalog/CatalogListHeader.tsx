import type { CarSort } from '@car-marketplace/contract/catalog/values';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCarOptions, useFilterLabels } from '../../hooks/carWords';
import { useFormat, useT } from '../../i18n';
import { space } from '../../theme';
import type { CarSearch } from '../../utils/carSearch';
import { SaveSearchChip } from '../searches/SaveSearchChip';
import { Button, Chip, ChipGroup, OptionSheet, Row, Text } from '../ui';

interface CatalogListHeaderProps {
  search: CarSearch;
  total: number | undefined;
  onChange: (search: CarSearch) => void;
}

export function CatalogListHeader({ search, total, onChange }: CatalogListHeaderProps) {
  const t = useT();
  const format = useFormat();
  const options = useCarOptions();
  const { filters, sort } = search;
  // The search bar and the body chips already show their own.
  const applied = useFilterLabels({ ...filters, q: undefined, body: undefined });

  return (
    <View>
      <ChipGroup
        scroll
        label={t('catalog.field.body')}
        options={[{ value: undefined, label: t('catalog.filters.allBodies') }, ...options.body]}
        value={filters.body}
        onChange={body => onChange({ sort, filters: { ...filters, body } })}
      />
      <View style={styles.applied}>
        {applied.map(({ name, label }) => (
          <Chip
            key={name}
            icon="close"
            label={label}
            aria-label={t('catalog.filters.remove', { filter: label })}
            onPress={() => onChange({ sort, filters: { ...filters, [name]: undefined } })}
          />
        ))}
        <SaveSearchChip search={search} />
      </View>
      <Row spread wrap gap="xs">
        <Text variant="label" color="secondary" aria-live="polite">
          {total !== undefined && t('catalog.total', { count: total, total: format.number(total) })}
        </Text>
        <SortButton sort={sort} onChange={next => onChange({ filters, sort: next })} />
      </Row>
    </View>
  );
}

function SortButton({ sort, onChange }: { sort: CarSort; onChange: (sort: CarSort) => void }) {
  const t = useT();
  const options = useCarOptions();
  const [open, setOpen] = useState(false);
  const label = t(`catalog.sort.${sort}`);
  return (
    <View>
      <Button
        variant="plain"
        icon="swap-vertical"
        label={label}
        aria-label={`${t('catalog.sort.title')}: ${label}`}
        onPress={() => setOpen(true)}
        style={styles.sort}
      />
      <OptionSheet
        visible={open}
        label={t('catalog.sort.title')}
        options={options.sort}
        value={sort}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  applied: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  sort: { paddingHorizontal: 0, gap: space.xs },
});
