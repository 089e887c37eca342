import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '../../i18n';
import { space, themed } from '../../theme';
import { IconButton, Row, Text } from '../ui';

interface CarTopBarProps {
  /** Given once the photos have scrolled away. Until then only the button floats over them. */
  title: string | undefined;
  onBack: () => void;
}

export function CarTopBar({ title, onBack }: CarTopBarProps) {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.bar, !!title && styles.solid, { top }]}>
      <IconButton
        icon="arrow-left"
        variant={title ? 'plain' : 'overlay'}
        label={t('common.back')}
        onPress={onBack}
      />
      {title ? (
        <Text variant="subheading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = themed(colors => ({
  bar: {
    position: 'absolute',
    left: 0,
    zIndex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  solid: { right: 0, backgroundColor: colors.surface, boxShadow: `0 1px 0 ${colors.border}` },
  title: { flex: 1 },
}));
