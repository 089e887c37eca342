import { displayPhone } from '@car-marketplace/contract/phone';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SaleHeading } from '../../components/selling/SaleHeading';
import { QueuePicker } from '../../components/staff/QueuePicker';
import { Card, EmptyState, PagedList, Screen, Text } from '../../components/ui';
import { useSellQueue } from '../../hooks/selling';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';
import { factLine } from '../../utils/cars';

const QUEUES = ['inspected', 'diagnostic_booked', 'offered', 'accepted', 'declined'] as const;

export function SellDeskScreen({ navigation }: ScreenProps<'SellDesk'>) {
  const t = useT();
  const [status, setStatus] = useState<(typeof QUEUES)[number]>('inspected');
  const queue = useSellQueue(status);
  return (
    <Screen scroll={false} padded={false}>
      <QueuePicker
        label={t('selling.desk.title')}
        options={QUEUES.map(value => ({ value, label: t(`selling.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={queue}
        items={queue.data}
        empty={
          <EmptyState
            icon="tag-outline"
            title={t('selling.desk.empty')}
            text={t('selling.desk.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <Card
            style={styles.card}
            onPress={() => navigation.navigate('DeskSellRequest', { requestId: item.id })}
          >
            <SaleHeading request={item} />
            <Text variant="label">
              {factLine(item.client.name, item.client.phone && displayPhone(item.client.phone))}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
});
