import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '../../i18n';
import { radius, space, themed } from '../../theme';
import { IconButton } from './Button';
import { type OverlayProps, Scrim } from './Overlay';
import { ActionBar, SCROLL_TAB_INDEX } from './Screen';
import { Row } from './Stack';
import { Text } from './Text';

const TALL = ['94%'];

export interface SheetProps extends OverlayProps {
  /** Fills the screen and pins its header and footer. Otherwise it fits its content. */
  tall?: boolean;
  /** Stands beside the title. */
  action?: ReactNode;
  /** Under the title, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function SheetPanel(props: SheetProps) {
  const { title, onClose, tall, action, header, footer, children } = props;
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const top = (
    <View style={styles.top}>
      <View style={styles.grip} />
      <Row>
        <Row grow spread wrap gap="xs">
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {header}
    </View>
  );
  const bottom = footer ? (
    <ActionBar bottomInset={insets.bottom}>{footer}</ActionBar>
  ) : (
    <View style={{ height: insets.bottom }} />
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Scrim onPress={onClose} />
      <BottomSheet
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose
        enableOverDrag={false}
        topInset={insets.top}
        onClose={onClose}
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={styles.sheet}
      >
        {tall && top}
        <BottomSheetScrollView tabIndex={SCROLL_TAB_INDEX} keyboardShouldPersistTaps="handled">
          {!tall && top}
          <View style={styles.content}>{children}</View>
          {!tall && bottom}
        </BottomSheetScrollView>
        {tall && bottom}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = themed(colors => ({
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  top: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
}));
