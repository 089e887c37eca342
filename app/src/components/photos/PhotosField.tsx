import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoUploads } from '../../hooks/photos';
import { useErrorText, useT } from '../../i18n';
import type { PhotoVisibility } from '../../services/photos';
import { radius } from '../../theme';
import { Button, Field, IconButton, Row, Stack } from '../ui';
import { StoredPhoto } from './StoredPhoto';
import { UploadRow } from './UploadRow';

const SOURCES = [
  { origin: 'library', icon: 'image-multiple-outline' },
  { origin: 'camera', icon: 'camera-outline' },
] as const;

interface PhotosFieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** The addresses of the photos stored so far. */
  value: readonly string[];
  onChange: (addresses: string[]) => void;
  max: number;
  visibility?: PhotoVisibility;
  /** True while a chosen photo is not in `value`. A form that submits then would lose it. */
  onPendingChange?: (pending: boolean) => void;
}

export function PhotosField(props: PhotosFieldProps) {
  const {
    label,
    hint,
    error,
    value,
    onChange,
    max,
    visibility = 'private',
    onPendingChange,
  } = props;
  const t = useT();
  const errorText = useErrorText();
  const queue = usePhotoUploads({ visibility, onStored: address => onChange([...value, address]) });
  const room = max - value.length - queue.uploads.length;
  const pending = queue.picking || queue.uploads.length > 0;

  useEffect(() => {
    onPendingChange?.(pending);
    return () => onPendingChange?.(false);
  }, [pending, onPendingChange]);

  function advice() {
    if (queue.uploads.some(upload => upload.error)) return t('photos.settleFailed');
    return room > 0 ? hint : t('photos.full', { max });
  }

  return (
    <Field
      label={label}
      hint={advice()}
      error={queue.pickError ? errorText(queue.pickError) : error}
    >
      <Stack gap="sm">
        {value.length > 0 && (
          <Row wrap>
            {value.map((address, index) => (
              <View key={address} style={styles.tile}>
                <StoredPhoto
                  address={address}
                  visibility={visibility}
                  size="thumb"
                  label={t('photos.numbered', { number: index + 1 })}
                  style={styles.photo}
                />
                <IconButton
                  icon="close"
                  variant="overlay"
                  label={t('photos.remove', { number: index + 1 })}
                  onPress={() => onChange(value.filter(kept => kept !== address))}
                  style={styles.remove}
                />
              </View>
            ))}
          </Row>
        )}
        {queue.uploads.map(upload => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={() => queue.retry(upload)}
            onDiscard={() => queue.discard(upload)}
          />
        ))}
        {room > 0 && (
          <Row wrap>
            {SOURCES.map(({ origin, icon }) => (
              <Button
                key={origin}
                variant="secondary"
                icon={icon}
                label={t(`photos.${origin}`)}
                disabled={queue.picking}
                onPress={() => queue.add(origin, room)}
                style={styles.add}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { width: '31.2%', aspectRatio: 1 },
  photo: { flex: 1, borderRadius: radius.card },
  remove: { position: 'absolute', top: 2, right: 2 },
  add: { flexGrow: 1, maxWidth: '100%' },
});
