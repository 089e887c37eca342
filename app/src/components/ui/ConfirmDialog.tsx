import { ScrollView, View } from 'react-native';

import { useT } from '../../i18n';
import { radius, shadows, size, space, themed } from '../../theme';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Overlay, Scrim } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** What the confirmed action threw. */
  error?: unknown;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { visible, title, message, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const t = useT();
  const styles = useStyles();
  return (
    <Overlay visible={visible} title={title} onClose={onCancel}>
      <View style={styles.centre}>
        <Scrim onPress={onCancel} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
          <ErrorNotice error={props.error} />
          <Stack gap="sm" style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={props.destructive ? 'danger' : 'primary'}
              busy={props.busy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={onCancel}
            />
          </Stack>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themed(colors => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.column,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: space.md, padding: space.xxl },
  buttons: { marginTop: space.sm },
}));
