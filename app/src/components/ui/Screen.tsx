import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, use, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themed, useColors } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** In a browser, a keyboard can scroll only what it can focus. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

interface ScreenProps {
  children: ReactNode;
  /** A large title under the status bar, for a screen without a navigation header. */
  title?: string;
  /** Stands beside the title. */
  action?: ReactNode;
  /** Pinned under the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Off for a screen that brings its own list. */
  scroll?: boolean;
  /** Off for content that runs from edge to edge. */
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Told how far the content has scrolled. */
  onScroll?: (offset: number) => void;
  scrollRef?: Ref<ScrollView>;
}

export function Screen(props: ScreenProps) {
  const { children, title, action, footer, scroll = true, padded = true } = props;
  const { onRefresh, onScroll, scrollRef } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(TabBarLayoutContext) === undefined ? insets.bottom : 0;
  const refreshControl = usePullToRefresh(onRefresh);
  const frame = useRef<View>(null);
  // The keyboard is measured from the top of the window, and a header pushes the screen down.
  const [top, setTop] = useState(0);

  return (
    <View
      ref={frame}
      style={styles.page}
      onLayout={() => frame.current?.measureInWindow((_left, offset) => setTop(offset))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {title !== undefined && (
          <Row spread wrap style={[styles.header, { marginTop: insets.top }]}>
            <Text role="heading" aria-level={1} variant="display" style={styles.title}>
              {title}
            </Text>
            {action}
          </Row>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            onScroll={onScroll && (event => onScroll(event.nativeEvent.contentOffset.y))}
            scrollEventThrottle={32}
            tabIndex={SCROLL_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrolled, { paddingBottom: footer ? 0 : bottomInset }]}
          >
            <View style={[styles.scrolled, padded && styles.padded]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
        )}
        {footer ? <ActionBar bottomInset={bottomInset}>{footer}</ActionBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ActionBar({ children, bottomInset }: { children: ReactNode; bottomInset: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset, space.md) }]}>{children}</View>
  );
}

/** The `refreshControl` of a list. It spins for a pull only, never for a background refetch. */
export function usePullToRefresh(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.accent}
      colors={[colors.primary]}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
    />
  );
}

const useStyles = themed(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { minHeight: 56, paddingHorizontal: space.gutter, paddingTop: space.md },
  title: { flexShrink: 1 },
  scrolled: { flexGrow: 1 },
  padded: { gap: space.lg, padding: space.gutter },
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
