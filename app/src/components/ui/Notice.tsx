import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useErrorText } from '../../i18n';
import { radius, space, type Tone, tones, useColors } from '../../theme';
import { Icon, type IconName, TONE_ICONS } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Under the text, such as a button. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'accent', icon, children }: NoticeProps) {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <Row
      top
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={ink} />
      <Stack grow gap="xs">
        {title ? (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{text}</Text>
        {children}
      </Stack>
    </Row>
  );
}

/** Why a write failed; nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  const errorText = useErrorText();
  return error ? <Notice tone="error" text={errorText(error)} /> : null;
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.card } });
