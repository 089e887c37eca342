import type { Thread } from '@car-marketplace/contract/chat/records';
import { StyleSheet } from 'react-native';

import { useOtherSideTyping } from '../../hooks/chat';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { Badge, Stack, Text } from '../ui';
import { STATUS_TONES } from './looks';

/** Under the last message: who is typing, or else how the thread stands. */
export function ThreadStanding({ thread, asExpert }: { thread: Thread; asExpert: boolean }) {
  const t = useT();
  const isTyping = useOtherSideTyping(thread.id, asExpert);
  const { status } = thread;
  return (
    <Stack aria-live="polite" gap="xs" style={styles.standing}>
      {isTyping ? (
        <Badge
          tone="accent"
          icon="dots-horizontal"
          label={t(asExpert ? 'chat.clientTyping' : 'chat.expertTyping')}
        />
      ) : (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`chat.statuses.${status}`)}
          style={styles.status}
        />
      )}
      {status === 'closed' && !asExpert && (
        <Text variant="small" color="secondary" centered>
          {t('chat.closedHint')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  standing: { paddingTop: space.md },
  status: { alignSelf: 'center' },
});
