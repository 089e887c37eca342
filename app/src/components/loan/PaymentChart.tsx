import { totalInterestKop } from '@car-marketplace/contract/loans/maths';
import type { QuotedOffer, ScheduleRow } from '@car-marketplace/contract/loans/records';
import { StyleSheet, View } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { type ColorName, radius, useColors } from '../../theme';
import { LabelValue, Row, Stack, Text } from '../ui';

const PRINCIPAL: ColorName = 'accent';
const INTEREST: ColorName = 'outline';

function LegendRow({ color, ...figure }: { color: ColorName; label: string; value: string }) {
  return (
    <Row>
      <View style={[styles.swatch, { backgroundColor: useColors()[color] }]} />
      <Stack grow>
        <LabelValue {...figure} />
      </Stack>
    </Row>
  );
}

/** A bar for each payment: interest above, principal below. */
export function PaymentChart({
  offer,
  rows,
}: {
  offer: QuotedOffer;
  rows: readonly ScheduleRow[];
}) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const [first, last] = [rows[0], rows.at(-1)];
  if (!first || !last) return null;
  const summary = t('loan.schedule.chart', {
    first: format.kop(first.interestKop),
    last: format.kop(last.interestKop),
  });
  return (
    <Stack gap="sm">
      <View accessible role="img" aria-label={summary} style={styles.plot}>
        {rows.map(({ date, interestKop, principalKop }) => (
          <View key={date} style={styles.bar}>
            <View style={{ flex: interestKop, backgroundColor: colors[INTEREST] }} />
            <View style={{ flex: principalKop, backgroundColor: colors[PRINCIPAL] }} />
          </View>
        ))}
      </View>
      <Row spread>
        {[first, last].map(({ date }) => (
          <Text key={date} variant="caption" color="secondary">
            {format.month(date)}
          </Text>
        ))}
      </Row>
      <LegendRow
        color={INTEREST}
        label={t('loan.schedule.interest')}
        value={format.kop(totalInterestKop(rows))}
      />
      <LegendRow
        color={PRINCIPAL}
        label={t('loan.schedule.principal')}
        value={format.rub(offer.amountRub)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    gap: 1,
    height: 128,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  bar: { flex: 1, gap: 1 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
