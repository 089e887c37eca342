import { View } from 'react-native';

import type { PhotoUpload } from '../../hooks/photos';
import { useErrorText, useT } from '../../i18n';
import { failedWith } from '../../services/failure';
import { radius, size, themed } from '../../theme';
import { FieldNote, IconButton, Photo, Row, Stack, Text } from '../ui';

interface UploadRowProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onDiscard: () => void;
}

/** A photo on its way to the server, or the reason that it did not get there. */
export function UploadRow({
  upload: { uri, progress, error },
  onRetry,
  onDiscard,
}: UploadRowProps) {
  const t = useT();
  const errorText = useErrorText();
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <Row>
      <Photo source={{ uri }} label="" style={styles.preview} />
      <Stack grow gap="xs">
        {error ? (
          <FieldNote error={errorText(error)} />
        ) : (
          <>
            <Text variant="small" color="secondary">
              {t('photos.uploading')}
            </Text>
            <View
              role="progressbar"
              aria-label={t('photos.uploading')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
          </>
        )}
      </Stack>
      {canRetry(error) && (
        <IconButton
          icon="refresh"
          variant="secondary"
          label={t('photos.retry')}
          onPress={onRetry}
        />
      )}
      <IconButton icon="close" label={t('photos.discard')} onPress={onDiscard} />
    </Row>
  );
}

/** Sending the same file again is no use when the file itself was refused. */
function canRetry(error: unknown): boolean {
  return Boolean(error) && !failedWith(error, 'not_a_photo', 'too_large', 'photo_too_many_pixels');
}

const useStyles = themed(colors => ({
  preview: { width: size.target, height: size.target, borderRadius: radius.field },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
