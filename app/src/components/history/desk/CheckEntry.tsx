import type { StoredCheck } from '@car-marketplace/contract/history/records';
import {
  HISTORY_SECTIONS,
  type HistorySection,
  isOwnSource,
} from '@car-marketplace/contract/history/values';
import { StyleSheet } from 'react-native';

import { useRetractCheck } from '../../../hooks/history';
import { space } from '../../../theme';
import { factLine } from '../../../utils/cars';
import { Badge, Card, ConfirmButton, LabelValue, Stack, Text } from '../../ui';
import { Footnote } from '../report/Finding';
import { useWording, type Wording } from '../wording';

/** A lone finding is spelled out, so that staff can tell which record to retract. */
function answerText(answer: NonNullable<StoredCheck[HistorySection]>, words: Wording): string {
  const { t, format } = words;
  if (answer === 'unavailable') return t('history.states.unavailable');
  const [finding] = answer;
  if (!finding) return t('history.states.clear');
  if (answer.length > 1) return t('history.service.count', { count: answer.length });
  if ('from' in finding) return words.period({ from: finding.from, to: finding.to ?? null });
  return factLine(
    words.day(finding.date ?? null),
    'active' in finding
      ? t(finding.active ? 'history.legal.active' : 'history.legal.lifted')
      : null,
    'mileageKm' in finding && finding.mileageKm != null ? format.km(finding.mileageKm) : null,
  );
}

export function CheckEntry({ entry }: { entry: StoredCheck }) {
  const words = useWording();
  const { t, format } = words;
  const retract = useRetractCheck();
  const { enteredBy: name, retractedAt } = entry;
  const isAhead = !isOwnSource(entry.source) && entry.checkedAt > entry.enteredAt;
  return (
    <Card testID="history-entry" style={styles.entry}>
      <Stack gap="xs">
        <Text variant="strong">{words.sourceNames([entry.source])}</Text>
        <Footnote>
          {factLine(
            t('history.checkedOn', { date: format.date(entry.checkedAt) }),
            t(name ? 'historyDesk.enteredBy' : 'historyDesk.imported', {
              name,
              date: format.dateTime(entry.enteredAt),
            }),
          )}
        </Footnote>
        {isAhead && <Footnote>{t('historyDesk.ahead')}</Footnote>}
      </Stack>
      {HISTORY_SECTIONS.map(section => {
        const answer = entry[section];
        const label = t(`historyDesk.sections.${section}`);
        return (
          answer && <LabelValue key={section} label={label} value={answerText(answer, words)} />
        );
      })}
      {retractedAt ? (
        <Badge
          icon="undo"
          label={t('historyDesk.retracted', {
            name: entry.retractedBy,
            date: format.date(retractedAt),
          })}
        />
      ) : (
        isOwnSource(entry.source) && (
          <ConfirmButton
            variant="danger"
            label={t('historyDesk.retract')}
            busy={retract.isPending}
            question={{
              title: t('historyDesk.retractQuestion'),
              message: t('historyDesk.retractHint'),
              confirmLabel: t('historyDesk.retract'),
              destructive: true,
            }}
            onPress={() => retract.run(entry)}
          />
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { marginBottom: space.md } });
