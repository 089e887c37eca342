import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '../components/ui';
import { useT } from '../i18n';
import { space, textRoom, themed } from '../theme';

export function Header({ navigation, options }: NativeStackHeaderProps) {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row wrap gap="xs" style={[styles.header, { paddingTop: top + space.xs }]}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {options.title}
      </Text>
      {options.headerRight?.({ canGoBack: true })}
    </Row>
  );
}

const useStyles = themed(colors => ({
  header: {
    padding: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // With large text, a button beside the title moves under it.
  title: { flex: 1, minWidth: textRoom(80) },
}));
