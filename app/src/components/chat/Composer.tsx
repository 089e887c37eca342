import { MAX_MESSAGE_LENGTH, type ThreadAddress } from '@car-marketplace/contract/chat/records';
import { useState } from 'react';
import { Platform, ScrollView, TextInput, View } from 'react-native';

import { toast } from '../../context/toasts';
import { useOutbox, useTypingSignal } from '../../hooks/chat';
import { useErrorText, useT } from '../../i18n';
import { type PhotoOrigin, pickPhotos } from '../../services/device/photoPicker';
import { radius, size, space, themed, typography, useColors } from '../../theme';
import { LeaveQuestion } from '../shell/LeaveQuestion';
import { FieldNote, IconButton, Photo, Row } from '../ui';
import { useFieldStyles } from '../ui/Field';

const MAX_PHOTOS = 5;
const MAX_LINES = 5;

export function Composer({ to, onSent }: { to: ThreadAddress; onSent: () => void }) {
  const t = useT();
  const errorText = useErrorText();
  const styles = useStyles();
  const field = useFieldStyles();
  const colors = useColors();
  const outbox = useOutbox(to);
  const signalTyping = useTypingSignal(to);
  const [typed, setTyped] = useState('');
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const [height, setHeight] = useState(0);
  const [isFocused, setFocused] = useState(false);

  const text = typed.trim();
  const hasContent = text !== '' || photoUris.length > 0;
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const room = MAX_PHOTOS - photoUris.length;

  function attach(origin: PhotoOrigin) {
    pickPhotos(origin, room).then(
      picked => {
        setPhotoUris(chosen => [...new Set([...chosen, ...picked])].slice(0, MAX_PHOTOS));
        if (picked.length > room) toast(t('photos.errors.photos_left_out'), 'warning');
      },
      (error: unknown) => toast(errorText(error), 'error'),
    );
  }

  function send() {
    if (!outbox.send(text, photoUris)) return;
    setTyped('');
    setPhotoUris([]);
    onSent();
  }

  return (
    <>
      {photoUris.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          {photoUris.map((uri, position) => (
            <View key={uri} style={styles.attached}>
              <Photo source={{ uri }} label={t('chat.photo')} style={styles.preview} />
              <IconButton
                icon="close"
                variant="overlay"
                label={t('photos.remove', { number: position + 1 })}
                onPress={() => setPhotoUris(photoUris.filter(kept => kept !== uri))}
                style={styles.remove}
              />
            </View>
          ))}
        </ScrollView>
      )}
      {excess > 0 && <FieldNote error={t('chat.tooLong', { excess })} />}
      <Row style={styles.line}>
        <View style={[styles.pill, isFocused && field.focused]}>
          <TextInput
            multiline
            aria-label={t('chat.message')}
            aria-invalid={excess > 0}
            placeholder={t('chat.message')}
            placeholderTextColor={colors.placeholder}
            value={typed}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onChangeText={next => {
              setTyped(next);
              signalTyping();
            }}
            // A phone's field grows by itself, and a browser's must be told to.
            {...Platform.select({ web: { rows: 1 } })}
            onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
            style={[styles.input, Platform.OS === 'web' && typed !== '' && { height }]}
          />
          <IconButton
            icon="image-outline"
            label={t('photos.library')}
            disabled={room === 0}
            onPress={() => attach('library')}
          />
          {text === '' && (
            <IconButton
              icon="camera-outline"
              label={t('photos.camera')}
              disabled={room === 0}
              onPress={() => attach('camera')}
            />
          )}
        </View>
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          disabled={!hasContent || excess > 0}
          onPress={send}
        />
      </Row>
      <LeaveQuestion unsaved={hasContent} />
    </>
  );
}

const useStyles = themed(colors => ({
  line: { alignItems: 'flex-end' },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: space.xxl,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: typography.body.lineHeight * (MAX_LINES + 1),
    paddingLeft: space.lg,
    paddingVertical: (size.target - typography.body.lineHeight) / 2,
    color: colors.text,
  },
  attached: { marginRight: space.sm },
  preview: { width: 96, height: 96, borderRadius: radius.card },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
