import type { StaffCar } from '@car-marketplace/contract/catalog/records';
import { StyleSheet } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { space } from '../../theme';
import { CarSummary } from '../catalog/CarSummary';
import { StatusBadge } from '../catalog/StatusBadge';
import { Badge, Card, Row, Text } from '../ui';

export function StockRow({ car, onPress }: { car: StaffCar; onPress: () => void }) {
  const t = useT();
  const format = useFormat();
  return (
    <Card padded={false} onPress={onPress} style={styles.row}>
      <CarSummary car={car}>
        {car.vin && (
          <Text variant="caption" color="secondary">
            {car.vin}
          </Text>
        )}
        <Row wrap>
          <Text variant="strong" color="accent">
            {format.rub(car.priceRub)}
          </Text>
          <StatusBadge car={car} />
          {!car.listed && <Badge label={t('stock.unlisted')} />}
        </Row>
      </CarSummary>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: space.sm, padding: space.md } });
