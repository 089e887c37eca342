import type { ReactNode } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { useT } from '../../i18n';
import { radius, themed } from '../../theme';
import { Card } from './Card';
import { Stack } from './Stack';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height = 16, width = '100%', style }: SkeletonProps) {
  return <View style={[useStyles().bone, { height, width }, style]} />;
}

/** Tells a screen reader that the shapes inside stand for something on its way. */
export function Loading({ children }: { children: ReactNode }) {
  return (
    <Stack accessible role="progressbar" aria-label={useT()('common.loading')}>
      {children}
    </Stack>
  );
}

export function CardsSkeleton({ count = 3 }: { count?: number }) {
  return [...Array(count).keys()].map(card => (
    <Card key={card}>
      <Skeleton width="55%" height={20} />
      <Skeleton width="85%" />
      <Skeleton width="35%" />
    </Card>
  ));
}

const useStyles = themed(colors => ({
  bone: { borderRadius: radius.field, backgroundColor: colors.border },
}));
