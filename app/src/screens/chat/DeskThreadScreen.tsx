import type { StaffThread } from '@car-marketplace/contract/chat/records';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import { Conversation } from '../../components/chat/Conversation';
import { ClientRow } from '../../components/staff/ClientRow';
import { ConfirmButton, Loaded } from '../../components/ui';
import { toast } from '../../context/toasts';
import { useCloseThread, useDeskThread } from '../../hooks/chat';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { space, themed } from '../../theme';

export function DeskThreadScreen({ navigation, route }: ScreenProps<'DeskThread'>) {
  const t = useT();
  const styles = useStyles();
  const { threadId } = route.params;
  const query = useDeskThread(threadId);
  const thread = query.data;

  useLayoutEffect(() => {
    if (!thread) return;
    navigation.setOptions({
      title: t(`chat.topics.${thread.topic}`),
      headerRight: () => thread.status !== 'closed' && <CloseButton thread={thread} />,
    });
  }, [navigation, t, thread]);

  return (
    <Conversation
      key={threadId}
      to={{ threadId }}
      thread={thread}
      withoutThread={<Loaded query={query}>{() => null}</Loaded>}
      header={
        thread && (
          <View style={styles.client}>
            <ClientRow client={thread.client} />
          </View>
        )
      }
    />
  );
}

function CloseButton({ thread }: { thread: StaffThread }) {
  const t = useT();
  const close = useCloseThread(thread, { onSuccess: () => toast(t('chat.desk.closed')) });
  const question = {
    title: t('chat.desk.closeUnanswered'),
    message: t('chat.desk.closeHint'),
    confirmLabel: t('chat.desk.closeAnyway'),
  };
  return (
    <ConfirmButton
      variant="plain"
      label={t('chat.desk.close')}
      busy={close.isPending}
      question={thread.status === 'open' ? question : undefined}
      onPress={close.run}
    />
  );
}

const useStyles = themed(colors => ({
  client: {
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
