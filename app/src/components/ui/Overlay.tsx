import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

import { themed } from '../../theme';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The system's modal window: it holds the focus, and Back or Escape closes it. */
export function Overlay({ visible, title, onClose, children }: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Catches a tap outside. Screen readers and keyboards have a button for that. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
  );
}

const useStyles = themed(colors => ({ window: { flex: 1, backgroundColor: colors.scrim } }));
