import { ActiveRisks } from '../../components/history/desk/ActiveRisks';
import { CheckEntry } from '../../components/history/desk/CheckEntry';
import { HistoryOverview } from '../../components/history/HistoryOverview';
import { NewestFirst } from '../../components/history/report/NewestFirst';
import { Button, Loaded, Screen, Section, Stack, Text } from '../../components/ui';
import { useHistoryFile } from '../../hooks/history';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { carTitle, factLine } from '../../utils/cars';

export function HistoryFileScreen({ navigation, route }: ScreenProps<'HistoryFile'>) {
  const { vin } = route.params;
  const t = useT();
  const file = useHistoryFile(vin);
  return (
    <Screen
      onRefresh={file.refetch}
      footer={
        file.data && (
          <Button
            large
            icon="plus"
            label={t('historyDesk.add')}
            onPress={() => navigation.navigate('HistoryEntry', { vin })}
          />
        )
      }
    >
      <Loaded query={file}>
        {({ car, report, entries }) => (
          <>
            <Stack gap="xs">
              <Text selectable variant="heading">
                {report.vin}
              </Text>
              <Text color="secondary">
                {car ? factLine(carTitle(car), car.year) : t('historyDesk.noCar')}
              </Text>
            </Stack>
            <HistoryOverview report={report} />
            <ActiveRisks vin={vin} risks={report.legalRisks} />
            <Section title={t('historyDesk.entries')}>
              {entries.length === 0 && <Text color="secondary">{t('historyDesk.noEntries')}</Text>}
              <NewestFirst items={entries} atFirst={10}>
                {entry => <CheckEntry key={entry.id} entry={entry} />}
              </NewestFirst>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
