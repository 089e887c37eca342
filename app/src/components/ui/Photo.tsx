import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useState } from 'react';

import { themed } from '../../theme';

interface PhotoProps extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'cachePolicy' | 'onDisplay'
> {
  source: ImageSource;
  /** Empty where the text beside it says the same. */
  label: string;
  /** Shown if the source fails to load. */
  fallback?: ImageSource;
}

export function Photo({ source, label, fallback, style, ...rest }: PhotoProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <Image
      {...rest}
      source={fallback && failedUri === source.uri ? fallback : source}
      recyclingKey={source.uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      onError={() => setFailedUri(source.uri)}
      style={[styles.photo, style]}
    />
  );
}

const useStyles = themed(colors => ({ photo: { backgroundColor: colors.muted } }));
