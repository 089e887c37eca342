import { View } from 'react-native';

import { useTimeline } from '../../hooks/loans';
import { useFormat, useT } from '../../i18n';
import { radius, space, themed } from '../../theme';
import { Card, Loaded, Row, Skeleton, Text } from '../ui';

const DOT = 10;

export function Timeline({ loanId }: { loanId: string }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card>
      <Loaded query={useTimeline(loanId)} skeleton={<Skeleton height={96} />}>
        {events => (
          <View role="list">
            {events.map(({ id, type, at, reason }) => {
              const isLatest = id === events.at(-1)?.id;
              return (
                <Row key={id} role="listitem" top gap="md">
                  <View style={styles.rail}>
                    <View style={[styles.dot, isLatest && styles.latest]} />
                    {!isLatest && <View style={styles.line} />}
                  </View>
                  <View style={[styles.words, !isLatest && styles.spaced]}>
                    <Text variant="label">
                      {t(`loan.events.${reason === 'withdrawn' ? reason : type}`)}
                    </Text>
                    <Text variant="caption" color="secondary">
                      {format.dateTime(at)}
                    </Text>
                  </View>
                </Row>
              );
            })}
          </View>
        )}
      </Loaded>
    </Card>
  );
}

const useStyles = themed(colors => ({
  rail: { alignSelf: 'stretch', alignItems: 'center', gap: space.xs, paddingTop: space.xs + 1 },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill, backgroundColor: colors.outline },
  latest: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
