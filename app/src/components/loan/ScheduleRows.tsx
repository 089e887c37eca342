import type { ScheduleRow } from '@car-marketplace/contract/loans/records';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { space } from '../../theme';
import { ChipGroup, Row, RowGroup, Stack, Text } from '../ui';

const yearOf = ({ date }: ScheduleRow) => date.slice(0, 4);

/** The payments of one calendar year at a time. */
export function ScheduleRows({ rows }: { rows: readonly ScheduleRow[] }) {
  const t = useT();
  const format = useFormat();
  const years = [...new Set(rows.map(yearOf))];
  const [year, setYear] = useState(years[0]);
  return (
    <Stack>
      <ChipGroup
        scroll
        label={t('loan.schedule.year')}
        options={years.map(value => ({ value, label: value }))}
        value={year}
        onChange={setYear}
      />
      <RowGroup>
        {rows
          .filter(row => yearOf(row) === year)
          .map(({ date, paymentKop, interestKop, principalKop, balanceKop }) => (
            <Stack key={date} accessible gap="xs" style={styles.row}>
              <Row spread wrap>
                <Text variant="label">{format.date(date)}</Text>
                <Text variant="label">{format.kop(paymentKop)}</Text>
              </Row>
              <Text variant="caption" color="secondary">
                {t('loan.schedule.split', {
                  principal: format.kop(principalKop),
                  interest: format.kop(interestKop),
                })}
              </Text>
              <Text variant="caption" color="secondary">
                {t('loan.schedule.balance', { amount: format.kop(balanceKop) })}
              </Text>
            </Stack>
          ))}
      </RowGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
