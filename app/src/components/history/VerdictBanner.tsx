import type { VinReport } from '@car-marketplace/contract/history/records';
import { View } from 'react-native';

import { radius, space, textRoom, themed, tones, useColors } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';
import { VERDICT_LOOKS } from './looks';
import { verdictSentence } from './verdictSentence';
import { useWording } from './wording';

/** The verdict in one sentence. It fills the top of a card without padding. */
export function VerdictBanner({ report }: { report: VinReport }) {
  const words = useWording();
  const styles = useStyles();
  const colors = useColors();
  const { tone, icon } = VERDICT_LOOKS[report.verdict];
  const { ink, ground } = tones[tone];
  return (
    <Row accessible top wrap gap="md" style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View style={[styles.seal, { backgroundColor: colors[ink] }]}>
        <Icon name={icon} size={24} color="surface" />
      </View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="subheading" color={tone === 'neutral' ? 'text' : ink}>
          {words.t(`history.verdicts.${report.verdict}`)}
        </Text>
        <Text variant="small">{verdictSentence(report, words)}</Text>
      </Stack>
    </Row>
  );
}

const useStyles = themed(() => ({
  banner: { padding: space.lg },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(140) },
  seal: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
}));
