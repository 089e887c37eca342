import type { Car } from '@car-marketplace/contract/catalog/records';
import { StyleSheet, View } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { space } from '../../theme';
import { Card, Divider, IconDisc, LabelValue, Row, Section, Text } from '../ui';

export function CarSpecs({ car }: { car: Car }) {
  const t = useT();
  const format = useFormat();
  const { drive, colour } = car;
  const specs = [
    { field: 'year', icon: 'calendar-blank-outline', value: String(car.year) },
    { field: 'mileage', icon: 'speedometer', value: format.km(car.mileageKm) },
    { field: 'body', icon: 'car-outline', value: t(`catalog.body.${car.body}`) },
    { field: 'fuel', icon: 'gas-station-outline', value: t(`catalog.fuel.${car.fuel}`) },
    {
      field: 'transmission',
      icon: 'car-shift-pattern',
      value: t(`catalog.transmission.${car.transmission}`),
    },
    { field: 'drive', icon: 'steering', value: drive && t(`catalog.drive.${drive}`) },
    { field: 'colour', icon: 'palette-outline', value: colour && t(`catalog.colour.${colour}`) },
  ] as const;

  return (
    <Section title={t('catalog.specs')}>
      <Card>
        <View style={styles.grid}>
          {specs
            .filter(spec => spec.value)
            .map(({ field, icon, value }) => (
              <Row key={field} accessible style={styles.spec}>
                <IconDisc name={icon} size={36} />
                <View style={styles.words}>
                  <Text variant="caption" color="secondary">
                    {t(`catalog.field.${field}`)}
                  </Text>
                  <Text variant="label">{value}</Text>
                </View>
              </Row>
            ))}
        </View>
        {car.vin && (
          <>
            <Divider />
            <LabelValue selectable label={t('catalog.field.vin')} value={car.vin} />
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
  // Two columns, which become one where large text needs the room.
  spec: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
  words: { flexShrink: 1 },
});
