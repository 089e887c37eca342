import { StyleSheet } from 'react-native';

import type { Write } from '../../hooks/write';
import { useErrorText, useT } from '../../i18n';
import { isUnanswered } from '../../services/failure';
import { Button, Notice } from '../ui';

interface WriteErrorProps {
  write: Pick<Write, 'error' | 'retry'>;
  /** A form passes its submit handler, so that a retry sends what the fields hold now. */
  onRetry?: () => unknown;
}

/** Why a write failed, with a retry where one can help. */
export function WriteError({ write, onRetry }: WriteErrorProps) {
  const t = useT();
  const errorText = useErrorText();
  if (!write.error) return null;
  return (
    <Notice tone="error" text={errorText(write.error)}>
      {isUnanswered(write.error) && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={onRetry ?? write.retry}
          style={styles.retry}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'flex-start' } });
