import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';

/** Buttons that share a line, and take one each where their labels need it. */
export function Buttons({ children }: { children: ReactNode }) {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <Row wrap>
      {buttons.map(button => (
        <View key={button.key} style={styles.share}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1, maxWidth: '100%' } });
