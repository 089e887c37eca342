import type { ComponentProps } from 'react';

import { useT } from '../../i18n';
import { CardsSkeleton, EmptyState, Loaded, Loading, Screen } from '../ui';

/** Stands in for a screen whose record is still loading, failed to load, or is not there. */
export function Missing({ query }: Pick<ComponentProps<typeof Loaded>, 'query'>) {
  const t = useT();
  return (
    <Screen>
      <Loaded query={query}>
        {() =>
          query.fetchStatus === 'fetching' ? (
            <Loading>
              <CardsSkeleton />
            </Loading>
          ) : (
            <EmptyState icon="help-circle-outline" title={t('common.errors.not_found')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
