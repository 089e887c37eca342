import type { PushContent } from '@car-marketplace/contract/notifications/records';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { banners, dismissBanner } from '../../context/announcements';
import { useT } from '../../i18n';
import { radius, shadows, size, space, themed } from '../../theme';
import { IconButton, IconDisc, Text, Touchable } from '../ui';

const SHOWN_MS = 8000;

/** Stands in for a system notification in a browser, and on a phone that forbids them. */
export function PushBanner({ onOpen }: { onOpen: (content: PushContent) => void }) {
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [banner] = useSyncExternalStore(banners.subscribe, banners.get);

  useEffect(() => {
    if (!banner) return;
    AccessibilityInfo.announceForAccessibility(banner.title);
    const timer = setTimeout(() => dismissBanner(banner.id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  const { id, title, body, content } = banner;
  return (
    <View role="status" style={[styles.banner, { top }]}>
      <Touchable
        style={styles.news}
        onPress={() => {
          dismissBanner(id);
          if (content) onOpen(content);
        }}
      >
        <IconDisc name="bell-outline" />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="small" color="secondary">
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => dismissBanner(id)} />
    </View>
  );
}

const useStyles = themed(colors => ({
  banner: {
    position: 'absolute',
    // The header's way back stays within reach.
    marginTop: size.largeButton + space.xs,
    left: space.gutter,
    right: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `${shadows.floating}, 0 0 0 1px ${colors.outline}`,
  },
  news: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
}));
