import type { Car } from '@car-marketplace/contract/catalog/records';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { AuctionsButton } from '../../components/auctions/AuctionButtons';
import { CarCard, BlankCarCard } from '../../components/catalog/CarCard';
import { CatalogListHeader } from '../../components/catalog/CatalogListHeader';
import { CatalogSearchBar } from '../../components/catalog/CatalogSearchBar';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { useCarSearch } from '../../hooks/catalog';
import { useT } from '../../i18n';
import type { TabProps } from '../../navigation/types';
import { type CarSearch, searchFromParams, searchToParams } from '../../utils/carSearch';

/** The search lives in the route, so a link or a saved search opens exactly the same list. */
export function CatalogScreen({ navigation, route }: TabProps<'Catalog'>) {
  const t = useT();
  const search = searchFromParams(route.params);
  const results = useCarSearch(search);
  const list = useRef<FlashListRef<Car>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [route.params]);

  const show = (next: CarSearch) => navigation.replaceParams(searchToParams(next));
  const open = (car: Car) => navigation.navigate('CarDetails', { carId: car.id });

  return (
    <Screen title={t('catalog.title')} action={<AuctionsButton />} scroll={false} padded={false}>
      <CatalogSearchBar
        filters={search.filters}
        onChange={filters => show({ ...search, filters })}
      />
      <PagedList
        ref={list}
        query={results}
        items={results.data?.cars}
        renderItem={({ item }) => <CarCard car={item} onOpen={open} />}
        header={<CatalogListHeader search={search} total={results.data?.total} onChange={show} />}
        skeleton={
          <>
            <BlankCarCard />
            <BlankCarCard />
          </>
        }
        empty={
          <EmptyState
            icon="car-search-outline"
            title={t('catalog.noMatch')}
            text={t('catalog.noMatchHint')}
            action={{
              label: t('catalog.resetFilters'),
              onPress: () => show({ ...search, filters: {} }),
            }}
          />
        }
      />
    </Screen>
  );
}
