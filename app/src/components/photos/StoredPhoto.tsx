import { ActivityIndicator, type ImageStyle, type StyleProp, View } from 'react-native';

import { usePrivateImage } from '../../hooks/privateImage';
import { useT } from '../../i18n';
import { imageSource, type PhotoSize } from '../../services/imageSources';
import type { PhotoVisibility } from '../../services/photos';
import { themed, useColors } from '../../theme';
import { IconButton, Photo } from '../ui';

interface StoredPhotoProps {
  address: string;
  label: string;
  visibility?: PhotoVisibility;
  size?: PhotoSize;
  contentFit?: 'cover' | 'contain';
  /** Must give it a size. */
  style: StyleProp<ImageStyle>;
}

/** A photo by the address that a record holds. A private one is fetched with the user's token. */
export function StoredPhoto({ visibility = 'private', ...props }: StoredPhotoProps) {
  if (visibility === 'private') return <PrivatePhoto {...props} />;
  const { address, size, ...photo } = props;
  return <Photo {...photo} source={imageSource(address, size)} />;
}

function PrivatePhoto({ address, size, ...photo }: Omit<StoredPhotoProps, 'visibility'>) {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const image = usePrivateImage(address, size);

  if (image.data) return <Photo {...photo} source={image.data} cachePolicy="memory" />;
  return (
    <View style={[styles.waiting, photo.style]}>
      {image.isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.onMuted} />
      ) : (
        <IconButton icon="refresh" label={t('photos.reload')} onPress={image.refetch} />
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  waiting: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
}));
