import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ComponentProps, ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n';
import { space } from '../../theme';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { usePullToRefresh } from './Screen';
import { CardsSkeleton, Loading } from './Skeleton';
import { Stack } from './Stack';
import { Loaded } from './states';

const SCREENS_AHEAD = 6;
const CARDS = <CardsSkeleton />;
const NOT_SHIFTED = { disabled: true };

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem'> {
  /** An infinite query. */
  query: ComponentProps<typeof Loaded>['query'] & {
    refetch: () => Promise<unknown>;
    hasNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => Promise<unknown>;
  };
  items: Item[] | undefined;
  header?: ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A recycling list that loads the next page as its end nears. Items bring their own spacing. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, items, header, empty, skeleton = CARDS, ...list } = props;
  const t = useT();
  const idle = query.fetchStatus === 'idle';
  const pageFailed = query.isFetchNextPageError && idle;

  const nextPage = pageFailed ? (
    <Stack>
      <ErrorNotice error={query.error} />
      <Button label={t('common.retry')} variant="secondary" onPress={query.fetchNextPage} />
    </Stack>
  ) : (
    <Loading>{skeleton}</Loading>
  );

  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={idOf}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={query.hasNextPage ? nextPage : null}
      onEndReached={() => {
        if (query.hasNextPage && !pageFailed) void query.fetchNextPage();
      }}
      onEndReachedThreshold={SCREENS_AHEAD}
      maintainVisibleContentPosition={NOT_SHIFTED}
      refreshControl={usePullToRefresh(query.refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const idOf = (item: { id: string }) => item.id;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
