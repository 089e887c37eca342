import {
  type IdentityMessage,
  parseIdentityMessage,
} from '@car-marketplace/contract/identity/records';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useT } from '../../i18n';
import { PrivateWebView } from '../../services/device/PrivateWebView';
import { size, space, themed, useColors } from '../../theme';
import { Button, Icon, Row, Screen, Text } from '../ui';

const LOAD_TIMEOUT_MS = 15_000;

interface PortalSignInProps {
  url: string;
  /** Called once, however often the web view reports. */
  onResult: (message: IdentityMessage) => void;
}

export function PortalSignIn({ url, onResult }: PortalSignInProps) {
  const t = useT();
  const styles = useStyles();
  const colors = useColors();
  const [loaded, setLoaded] = useState(false);
  const finished = useRef(false);

  function finish(message: IdentityMessage | null) {
    if (!message || finished.current) return;
    finished.current = true;
    onResult(message);
  }
  const cancel = () => finish({ outcome: 'cancelled' });
  // Back closes the portal, not the application under it.
  usePreventRemove(true, cancel);
  const giveUp = useEffectEvent(() => finish({ outcome: 'unavailable' }));

  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(() => giveUp(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <Screen scroll={false} padded={false}>
      <Row style={styles.bar}>
        <Icon name="incognito" size={18} />
        <Text variant="small" color="secondary" style={styles.fill}>
          {t('loan.identity.privateWindow')}
        </Text>
        <Button variant="plain" label={t('common.close')} onPress={cancel} />
      </Row>
      <View style={styles.fill}>
        <PrivateWebView
          url={url}
          label={t('loan.identity.portal')}
          onLoaded={() => setLoaded(true)}
          onMessage={data => finish(parseIdentityMessage(data))}
          onFailure={() => finish({ outcome: 'unavailable' })}
        />
        {!loaded && (
          <ActivityIndicator
            size="large"
            aria-label={t('common.loading')}
            color={colors.accent}
            style={[StyleSheet.absoluteFill, styles.cover]}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = themed(colors => ({
  bar: {
    minHeight: size.target,
    paddingLeft: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  cover: { backgroundColor: colors.page },
}));
