import { useState } from 'react';
import { View } from 'react-native';

import { useT } from '../../i18n';
import { radius, space, themed } from '../../theme';
import { unbrokenPhone } from '../../utils/phones';
import { Button, Card, Icon, Screen, Stack, Text } from '../ui';
import { CodeStep } from './CodeStep';
import { type Challenge, PhoneStep } from './PhoneStep';

/** Fills a screen. `title` is for one that has no navigation header. */
export function SignInForm({ title, pitch }: { title?: string; pitch?: string }) {
  const t = useT();
  const styles = useStyles();
  const [challenge, setChallenge] = useState<Challenge>();
  const [editingPhone, setEditingPhone] = useState(false);
  const awaited = editingPhone ? undefined : challenge;
  // It takes the logo's room, or a small phone would hide the button.
  const showsPitch = !!pitch && !awaited;

  function awaitCode(sent: Challenge) {
    setChallenge(sent);
    setEditingPhone(false);
  }

  return (
    <Screen title={title}>
      {showsPitch && <Text color="secondary">{pitch}</Text>}
      <Stack gap="sm" style={styles.intro}>
        {!showsPitch && (
          <View style={styles.logo}>
            <Icon name="car-outline" size={36} color="onPrimary" />
          </View>
        )}
        <Text role="heading" variant="title" centered>
          {t(awaited ? 'auth.codeTitle' : 'auth.phoneTitle')}
        </Text>
        <Text color="secondary" centered>
          {awaited
            ? t('auth.codeHint', { phone: unbrokenPhone(awaited.phone) })
            : t('auth.phoneHint')}
        </Text>
      </Stack>
      <Card>
        {awaited ? (
          <CodeStep challenge={awaited} onResent={awaitCode} />
        ) : (
          <PhoneStep earlier={challenge} onSent={awaitCode} />
        )}
      </Card>
      {awaited && (
        <Button
          variant="plain"
          label={t('auth.changePhone')}
          onPress={() => setEditingPhone(true)}
        />
      )}
    </Screen>
  );
}

const useStyles = themed(colors => ({
  intro: { alignItems: 'center', paddingVertical: space.sm },
  logo: {
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
}));
