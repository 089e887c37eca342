import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useErrorText, useT } from '../../i18n';
import { space, type Tone } from '../../theme';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { CardsSkeleton, Loading } from './Skeleton';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, text, tone, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" style={styles.state}>
      <IconDisc name={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.words}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        {text ? (
          <Text color="secondary" centered>
            {text}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useT();
  const errorText = useErrorText();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="error"
      title={t('common.loadFailed')}
      text={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface LoadedProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    fetchStatus: 'fetching' | 'paused' | 'idle';
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Exactly one of a query's data, its error with a retry, and a skeleton. Old data beats an error. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const error = query.fetchStatus === 'paused' ? { code: 'offline' } : query.error;
  if (!error || query.fetchStatus === 'fetching')
    return <Loading>{skeleton ?? <CardsSkeleton />}</Loading>;
  return <ErrorState error={error} onRetry={query.refetch} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  words: { alignSelf: 'stretch' },
  action: { minWidth: 160 },
});
