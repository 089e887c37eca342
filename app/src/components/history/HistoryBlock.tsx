import { useNavigation } from '@react-navigation/native';

import { useHistoryReport } from '../../hooks/history';
import { useT } from '../../i18n';
import { Button, CardsSkeleton, Loaded, Section } from '../ui';
import { HistoryOverview } from './HistoryOverview';

/** A car's history at a glance. It loads its own report, and each row opens that part of it. */
export function HistoryBlock({ carId }: { carId: string }) {
  const t = useT();
  const navigation = useNavigation();
  const query = useHistoryReport(carId);
  return (
    <Section title={t('history.title')}>
      <Loaded query={query} skeleton={<CardsSkeleton count={4} />}>
        {report => (
          <HistoryOverview
            report={report}
            onOpen={topic => navigation.navigate('HistoryReport', { carId, topic })}
          >
            <Button
              variant="secondary"
              icon="file-document-outline"
              label={t('history.openReport')}
              onPress={() => navigation.navigate('HistoryReport', { carId })}
            />
          </HistoryOverview>
        )}
      </Loaded>
    </Section>
  );
}
