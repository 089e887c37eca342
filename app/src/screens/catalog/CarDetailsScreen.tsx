import type { Car } from '@car-marketplace/contract/catalog/records';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CarActionBar } from '../../components/catalog/CarActionBar';
import { CarGallery, CarGallerySkeleton } from '../../components/catalog/CarGallery';
import { CarHeadline } from '../../components/catalog/CarHeadline';
import { CarSpecs } from '../../components/catalog/CarSpecs';
import { CarTopBar } from '../../components/catalog/CarTopBar';
import { DealershipSection } from '../../components/catalog/DealershipSection';
import { HistoryBlock } from '../../components/history/HistoryBlock';
import { LoanCalculator } from '../../components/loan/LoanCalculator';
import { CardsSkeleton, EmptyState, Loaded, Screen, Stack } from '../../components/ui';
import { useCar } from '../../hooks/catalog';
import { useHistoryReport } from '../../hooks/history';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { failedWith } from '../../services/failure';
import { space, themed } from '../../theme';
import { carTitle } from '../../utils/cars';
import type { TypedTerms } from '../../utils/loans';

const PAST_THE_PHOTOS = 150;

export function CarDetailsScreen({ navigation, route }: ScreenProps<'CarDetails'>) {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const car = useCar(route.params.carId);
  const [scrolled, setScrolled] = useState(false);
  const [terms, setTerms] = useState<TypedTerms>();
  // Asked for beside the car, so that a link opens both in one round trip.
  const history = useHistoryReport(route.params.carId);
  const gone = failedWith(car.error, 'not_found', 'invalid_input');
  const toCatalog = () => navigation.popTo('Tabs', { screen: 'Catalog' });

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <CarTopBar
        title={scrolled && car.data ? carTitle(car.data) : undefined}
        onBack={() => (navigation.canGoBack() ? navigation.goBack() : toCatalog())}
      />
      <Screen
        padded={false}
        onRefresh={() => Promise.all([car.refetch(), history.refetch()])}
        onScroll={offset => setScrolled(offset > PAST_THE_PHOTOS)}
        footer={car.data && !gone && <CarActionBar car={car.data} terms={terms} />}
      >
        {gone ? (
          <EmptyState
            icon="car-off"
            title={t('catalog.gone')}
            text={t('catalog.goneHint')}
            action={{ label: t('catalog.toCatalog'), onPress: toCatalog }}
          />
        ) : (
          <Loaded query={car} skeleton={<DetailsSkeleton />}>
            {loaded => (
              <Details
                key={loaded.id}
                car={loaded}
                calculator={<LoanCalculator car={loaded} chosen={terms} onChange={setTerms} />}
              />
            )}
          </Loaded>
        )}
      </Screen>
    </View>
  );
}

function Details({ car, calculator }: { car: Car; calculator: ReactNode }) {
  const styles = useStyles();
  // What lies below the fold does not hold up the first paint.
  const hasPainted = useDeferredValue(true, false);
  return (
    <>
      <CarGallery car={car} />
      <Stack gap="xxl" style={styles.sections}>
        <CarHeadline car={car} />
        <HistoryBlock carId={car.id} />
        {hasPainted && (
          <>
            {calculator}
            <CarSpecs car={car} />
            <DealershipSection dealershipId={car.dealershipId} />
          </>
        )}
      </Stack>
    </>
  );
}

function DetailsSkeleton() {
  const styles = useStyles();
  return (
    <>
      <CarGallerySkeleton />
      <Stack style={styles.sections}>
        <CardsSkeleton />
      </Stack>
    </>
  );
}

const useStyles = themed(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  sections: { padding: space.gutter },
}));
