import { damagedPlaces, unknownDamageCodes } from '@car-marketplace/contract/history/damage';
import type { Accident, VinReport } from '@car-marketplace/contract/history/records';
import { StyleSheet } from 'react-native';

import { space, tones } from '../../../theme';
import { factLine } from '../../../utils/cars';
import { Badge, Icon, Row, Stack, Text } from '../../ui';
import { severityTone } from '../looks';
import { useWording } from '../wording';
import { DamageDrawing } from './DamageDrawing';
import { Finding, Footnote } from './Finding';
import { NewestFirst } from './NewestFirst';

function AccidentEntry({ accident }: { accident: Accident }) {
  const { t, day, sources } = useWording();
  const { damageCodes, severity, number } = accident;
  const tone = severityTone(severity);
  const { ink } = tones[tone];
  const places = damagedPlaces(damageCodes).map(place => t(`history.accidents.places.${place}`));
  const unread = unknownDamageCodes(damageCodes).join(', ');
  return (
    <Finding>
      <Row spread wrap>
        <Text variant="strong">{day(accident.date)}</Text>
        <Badge tone={tone} label={t(`history.accidents.severities.${severity}`)} />
      </Row>
      {places.length > 0 ? (
        <Row gap="lg" style={styles.damage}>
          <DamageDrawing
            damageCodes={damageCodes}
            ink={ink}
            label={t('history.accidents.drawing', { places: places.join(', ') })}
          />
          <Stack grow gap="sm">
            {places.map(place => (
              <Row key={place} top>
                <Icon name="circle" size={8} color={ink} style={styles.bullet} />
                <Text variant="small" style={styles.place}>
                  {place}
                </Text>
              </Row>
            ))}
          </Stack>
        </Row>
      ) : (
        <Text variant="small">{t('history.accidents.noPlaces')}</Text>
      )}
      {unread ? <Footnote>{t('history.accidents.unreadCodes', { codes: unread })}</Footnote> : null}
      {accident.severityDerived && severity !== 'unknown' && (
        <Footnote>{t('history.accidents.derived')}</Footnote>
      )}
      <Footnote>
        {factLine(sources(accident.sources), number && t('history.number', { number }))}
      </Footnote>
    </Finding>
  );
}

export function AccidentFindings({ report }: { report: VinReport }) {
  const severe = report.accidents.filter(({ severity }) => severity === 'severe');
  return (
    <NewestFirst items={report.accidents} atFirst={3} pinned={severe.slice(-3)}>
      {accident => <AccidentEntry key={accident.id} accident={accident} />}
    </NewestFirst>
  );
}

const styles = StyleSheet.create({
  damage: { paddingVertical: space.xs },
  bullet: { marginTop: 6 },
  place: { flex: 1 },
});
