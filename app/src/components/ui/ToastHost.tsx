import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { currentToast, type PendingToast } from '../../context/toasts';
import { useT } from '../../i18n';
import { radius, shadows, space, textRoom, themed, tones } from '../../theme';
import { Button, IconButton } from './Button';
import { Icon, TONE_ICONS } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

const dismiss = () => currentToast.set(null);

export function ToastHost() {
  const shown = useSyncExternalStore(currentToast.subscribe, currentToast.get);
  return shown && <SlidingToast toast={shown} />;
}

function SlidingToast({ toast }: { toast: PendingToast }) {
  const t = useT();
  const { action } = toast;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(-120));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const slide = Animated.spring(translateY, {
      toValue: 0,
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    const timer = setTimeout(dismiss, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => {
      slide.stop();
      clearTimeout(timer);
    };
  }, [toast, translateY]);

  return (
    <Animated.View style={[styles.place, { top, transform: [{ translateY }] }]}>
      <View role="alert" style={styles.toast}>
        <Icon name={TONE_ICONS[toast.tone]} color={tones[toast.tone].ink} />
        <Text variant="label" style={[styles.text, action && styles.besideButton]}>
          {toast.text}
        </Text>
        {action ? (
          <Button
            variant="secondary"
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        ) : (
          <IconButton icon="close" label={t('common.dismiss')} onPress={dismiss} />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = themed(colors => ({
  place: { position: 'absolute', left: space.gutter, right: space.gutter, marginTop: space.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
  // Where the words would be squeezed, the button goes under them.
  besideButton: { minWidth: textRoom(150) },
}));
