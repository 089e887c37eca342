import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '../../context/connectivity';
import { useT } from '../../i18n';
import { space, themed } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function OfflineBanner() {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (useOnline()) return null;
  return (
    <Row accessible role="alert" wrap style={[styles.banner, { paddingTop: top + space.sm }]}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="label" color="warning">
        {t('shell.offline')}
      </Text>
      <Text variant="small">{t('shell.offlineHint')}</Text>
    </Row>
  );
}

const useStyles = themed(colors => ({
  banner: {
    justifyContent: 'center',
    rowGap: 0,
    paddingBottom: space.sm,
    paddingHorizontal: space.gutter,
    backgroundColor: colors.warningTint,
  },
}));
