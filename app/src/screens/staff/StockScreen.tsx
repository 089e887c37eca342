import type { CarStatus } from '@car-marketplace/contract/catalog/values';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { StockRow } from '../../components/stock/StockRow';
import {
  Button,
  ChipGroup,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  Stack,
  Text,
} from '../../components/ui';
import { useCarOptions } from '../../hooks/carWords';
import { useSettled } from '../../hooks/settled';
import { useStock } from '../../hooks/stock';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

type Shelf = CarStatus | 'unlisted' | undefined;

function filtersOf(shelf: Shelf) {
  if (shelf === 'unlisted') return { listed: false };
  return shelf && { status: shelf, listed: true };
}

export function StockScreen({ navigation }: ScreenProps<'Stock'>) {
  const t = useT();
  const format = useFormat();
  const options = useCarOptions();
  const [text, setText] = useState('');
  const [shelf, setShelf] = useState<Shelf>();
  const results = useStock({ q: useSettled(text), ...filtersOf(shelf) });
  const total = results.data?.total;

  return (
    <Screen
      scroll={false}
      padded={false}
      footer={
        <Button
          large
          icon="plus"
          label={t('stock.publishCar')}
          onPress={() => navigation.navigate('PublishCar')}
        />
      }
    >
      <Stack gap="xs" style={styles.controls}>
        <SearchField label={t('stock.search')} value={text} onChange={setText} />
        <ChipGroup<Shelf>
          scroll
          label={t('catalog.field.status')}
          options={[
            { value: undefined, label: t('stock.all') },
            ...options.status,
            { value: 'unlisted', label: t('stock.unlisted') },
          ]}
          value={shelf}
          onChange={setShelf}
        />
        <Text variant="label" color="secondary" aria-live="polite">
          {total !== undefined && t('catalog.total', { count: total, total: format.number(total) })}
        </Text>
      </Stack>
      <PagedList
        query={results}
        items={results.data?.cars}
        renderItem={({ item }) => (
          <StockRow
            car={item}
            onPress={() => navigation.navigate('StockCar', { carId: item.id })}
          />
        )}
        empty={
          <EmptyState icon="garage-variant" title={t('stock.empty')} text={t('stock.emptyHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
