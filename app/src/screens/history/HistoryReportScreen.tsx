import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { CarSummary } from '../../components/catalog/CarSummary';
import { Footnote } from '../../components/history/report/Finding';
import { FullReport } from '../../components/history/report/FullReport';
import { Button, Loaded, Screen, Stack, Text } from '../../components/ui';
import { useCar } from '../../hooks/catalog';
import { useHistoryReport, useShareReport } from '../../hooks/history';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function HistoryReportScreen({ route }: ScreenProps<'HistoryReport'>) {
  const { carId, topic } = route.params;
  const t = useT();
  const scrollRef = useRef<ScrollView>(null);
  const { data: car } = useCar(carId);
  const query = useHistoryReport(carId);
  const share = useShareReport();
  const { data: loaded } = query;

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      footer={
        loaded && (
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t('history.share')}
            busy={share.isPending}
            onPress={() => share.run(loaded)}
          />
        )
      }
    >
      <Loaded query={query}>
        {report => (
          <>
            <FullReport
              report={report}
              scrollRef={scrollRef}
              openAt={topic}
              heading={
                <Stack gap="sm">
                  {car && <CarSummary car={car} />}
                  {report.vin && (
                    <Text selectable variant="label" color="secondary">
                      {t('history.vin', { vin: report.vin })}
                    </Text>
                  )}
                </Stack>
              }
            />
            <Footnote>{`${t('history.caveat')} ${t('history.shareHint')}`}</Footnote>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
