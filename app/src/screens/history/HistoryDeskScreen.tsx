import { GAP_KINDS, type GapKind } from '@car-marketplace/contract/history/values';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GapRow } from '../../components/history/desk/GapRow';
import { VinLookup } from '../../components/history/desk/VinLookup';
import {
  Badge,
  ChipGroup,
  EmptyState,
  PagedList,
  Screen,
  Section,
  Stack,
} from '../../components/ui';
import { useHistoryGaps } from '../../hooks/history';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

export function HistoryDeskScreen({ navigation }: ScreenProps<'HistoryDesk'>) {
  const t = useT();
  const format = useFormat();
  const [kind, setKind] = useState<GapKind | 'all'>('all');
  const gaps = useHistoryGaps(kind === 'all' ? undefined : kind);
  const total = gaps.data?.pages[0]?.total;
  const open = (vin: string) => navigation.navigate('HistoryFile', { vin });

  return (
    <Screen scroll={false} padded={false}>
      <PagedList
        query={gaps}
        items={gaps.data?.pages.flatMap(page => page.items)}
        renderItem={({ item }) => <GapRow gap={item} onOpen={open} />}
        header={
          <Stack gap="xxl" style={styles.header}>
            <VinLookup onOpen={open} />
            <Section
              title={t('historyDesk.gaps')}
              action={total !== undefined && <Badge label={format.number(total)} />}
            >
              <ChipGroup
                label={t('historyDesk.gaps')}
                options={(['all', ...GAP_KINDS] as const).map(value => ({
                  value,
                  label: t(`historyDesk.gapKinds.${value}`),
                }))}
                value={kind}
                onChange={setKind}
              />
            </Section>
          </Stack>
        }
        empty={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title={t('historyDesk.noGaps')}
            text={t('historyDesk.noGapsHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.lg, paddingBottom: space.sm } });
