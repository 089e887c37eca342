import { SavedSearchCard } from '../../components/searches/SavedSearchCard';
import { Button, EmptyState, Loaded, Notice, Screen } from '../../components/ui';
import { usePushSettings } from '../../hooks/notifications';
import { useSavedSearches } from '../../hooks/searches';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { type CarSearchParams, searchToParams } from '../../utils/carSearch';

export function SearchesScreen({ navigation }: ScreenProps<'Searches'>) {
  const t = useT();
  const searches = useSavedSearches();
  const isMuted = usePushSettings().data?.searches === false;
  const toCatalog = (params?: CarSearchParams) =>
    navigation.popTo('Tabs', { screen: 'Catalog', params });

  const nothingSaved = (
    <EmptyState
      icon="bell-plus-outline"
      title={t('searches.empty')}
      text={t('searches.emptyHint')}
      action={{ label: t('catalog.toCatalog'), onPress: () => toCatalog() }}
    />
  );
  return (
    <Screen onRefresh={searches.refetch}>
      {isMuted && (
        <Notice tone="warning" text={t('searches.muted')}>
          <Button
            label={t('notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </Notice>
      )}
      <Loaded query={searches}>
        {items =>
          items.length === 0
            ? nothingSaved
            : items.map(saved => (
                <SavedSearchCard
                  key={saved.id}
                  saved={saved}
                  onOpen={search => toCatalog(searchToParams(search))}
                />
              ))
        }
      </Loaded>
    </Screen>
  );
}
