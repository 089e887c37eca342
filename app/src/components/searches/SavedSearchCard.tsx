import type { SavedSearch } from '@car-marketplace/contract/searches/records';

import { toast } from '../../context/toasts';
import { useFilterLabels } from '../../hooks/carWords';
import { useRemoveSearch, useSwitchAlerts } from '../../hooks/searches';
import { useT } from '../../i18n';
import { factLine } from '../../utils/cars';
import { type CarSearch, searchFromParams } from '../../utils/carSearch';
import { Button, Buttons, Card, ConfirmButton, Stack, SwitchRow, Text } from '../ui';

interface SavedSearchCardProps {
  saved: SavedSearch;
  onOpen: (search: CarSearch) => void;
}

export function SavedSearchCard({ saved, onOpen }: SavedSearchCardProps) {
  const t = useT();
  const search = searchFromParams({ ...saved.filters, sort: saved.sort });
  const labels = useFilterLabels(search.filters).map(({ label }) => label);
  const name = factLine(...labels) || t('searches.allCars');
  const alerts = useSwitchAlerts(saved.id);
  const remove = useRemoveSearch(saved.id, { onSuccess: () => toast(t('searches.deleted')) });
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="subheading">
          {name}
        </Text>
        <Text variant="small" color="secondary">
          {t(`catalog.sort.${search.sort}`)}
        </Text>
      </Stack>
      <SwitchRow
        label={t('searches.alerts')}
        hint={t('searches.alertsHint')}
        value={saved.alertsOn}
        disabled={alerts.isPending}
        onChange={alerts.run}
      />
      <Buttons>
        <Button variant="secondary" label={t('searches.open')} onPress={() => onOpen(search)} />
        <ConfirmButton
          variant="neutral"
          label={t('common.delete')}
          busy={remove.isPending}
          question={{
            title: t('searches.deleteQuestion'),
            message: name,
            confirmLabel: t('searches.deleteConfirm'),
            destructive: true,
          }}
          onPress={remove.run}
        />
      </Buttons>
    </Card>
  );
}
