import type { Message } from '@car-marketplace/contract/chat/records';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useOnline } from '../../context/connectivity';
import { useErrorText, useFormat, useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import type { Unsent } from '../../services/outbox';
import { radius, space, themed } from '../../theme';
import { StoredPhoto } from '../photos/StoredPhoto';
import { Button, FieldNote, IconButton, Photo, Row, Sheet, Stack, Text } from '../ui';

interface BubbleProps {
  isOwn: boolean;
  text: string;
  photo: ReactNode;
  /** Small print under the text. */
  note?: string;
  /** Who wrote it, for those who cannot see which side it stands on. */
  author: string;
}

function Bubble({ isOwn, text, photo, note, author }: BubbleProps) {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={author}
      style={[styles.bubble, isOwn ? styles.own : styles.other, !!photo && styles.wide]}
    >
      {photo}
      {text !== '' && (
        <Text selectable color={isOwn ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      )}
      {note ? (
        <Text variant="caption" color={isOwn ? 'onPrimary' : 'secondary'} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

function SentPhoto({ address }: { address: string }) {
  const t = useT();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const photo = { address, label: t('chat.photo') };
  return (
    <View>
      <StoredPhoto {...photo} size="thumb" style={styles.photo} />
      <IconButton
        icon="arrow-expand"
        variant="overlay"
        label={t('chat.openPhoto')}
        onPress={() => setOpen(true)}
        style={styles.expand}
      />
      {isOpen && (
        <Sheet visible title={photo.label} onClose={() => setOpen(false)}>
          <StoredPhoto {...photo} contentFit="contain" style={styles.wholePhoto} />
        </Sheet>
      )}
    </View>
  );
}

export function SentBubble({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const t = useT();
  const format = useFormat();
  return (
    <Bubble
      isOwn={isOwn}
      author={t(message.fromExpert ? 'chat.expert' : 'chat.client')}
      text={message.text}
      photo={message.imageUrl && <SentPhoto address={message.imageUrl} />}
      note={format.dateTime(message.createdAt)}
    />
  );
}

interface UnsentBubbleProps {
  message: Unsent;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentBubble({ message, onRetry, onDiscard }: UnsentBubbleProps) {
  const t = useT();
  const errorText = useErrorText();
  const styles = useStyles();
  const { text, photoUri: uri, isSending, error } = message;
  const isReasonGone = useOnline() && failedWith(error, 'offline');
  return (
    <Stack gap="xs">
      <Bubble
        isOwn
        author={t('chat.you')}
        text={text}
        photo={uri && <Photo source={{ uri }} label={t('chat.photo')} style={styles.photo} />}
        note={isSending ? t('chat.sending') : undefined}
      />
      {!isSending && (
        <View style={styles.failure}>
          <FieldNote error={t('chat.notSent')} />
          {error && !isReasonGone ? (
            <Text variant="caption" color="secondary" style={styles.note}>
              {errorText(error)}
            </Text>
          ) : null}
          <Row gap="xs">
            <IconButton icon="trash-can-outline" label={t('chat.discard')} onPress={onDiscard} />
            <Button
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              onPress={onRetry}
            />
          </Row>
        </View>
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  bubble: {
    gap: space.xs,
    maxWidth: '75%',
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: space.lg,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.primary,
  },
  other: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.surface,
  },
  note: { textAlign: 'right' },
  wide: { width: '75%' },
  photo: { width: '100%', aspectRatio: 4 / 3, marginTop: space.xs, borderRadius: radius.field },
  expand: { position: 'absolute', left: space.xs, bottom: space.xs },
  wholePhoto: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.card },
  failure: { alignItems: 'flex-end', gap: space.xs },
}));
