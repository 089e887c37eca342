import type { HandoverCase } from '@car-marketplace/contract/loans/records';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { HandoverCard } from '../../components/lending/HandoverCard';
import { CancelHandover, CompleteHandover } from '../../components/lending/HandoverDecisions';
import { EmptyState, PagedList, Screen, Select, Stack } from '../../components/ui';
import { useDealerships } from '../../hooks/dealerships';
import { useHandovers } from '../../hooks/lending';
import { useT } from '../../i18n';
import { space } from '../../theme';

export function HandoversScreen() {
  const t = useT();
  const [dealershipId, setDealershipId] = useState<string>();
  const [completing, setCompleting] = useState<HandoverCase>();
  const [cancelling, setCancelling] = useState<HandoverCase>();
  const handovers = useHandovers(dealershipId);
  const dealerships = useDealerships().data ?? [];

  const header = (
    <Stack style={styles.header}>
      <Select
        label={t('lending.handovers.dealership')}
        hint={t('lending.handovers.logged')}
        options={[
          { value: undefined, label: t('lending.handovers.everywhere') },
          ...dealerships.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={dealershipId}
        onChange={setDealershipId}
      />
    </Stack>
  );
  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={handovers}
        items={handovers.data}
        header={header}
        empty={
          <EmptyState
            icon="car-key"
            title={t('lending.handovers.empty')}
            text={t('lending.handovers.emptyText')}
          />
        }
        renderItem={({ item }) => (
          <HandoverCard
            handover={item}
            onComplete={() => setCompleting(item)}
            onCancel={() => setCancelling(item)}
          />
        )}
      />
      {completing && (
        <CompleteHandover handover={completing} onClose={() => setCompleting(undefined)} />
      )}
      {cancelling && (
        <CancelHandover handover={cancelling} onClose={() => setCancelling(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.lg } });
