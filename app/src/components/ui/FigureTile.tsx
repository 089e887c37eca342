import { StyleSheet, View } from 'react-native';

import { textRoom, type Tone } from '../../theme';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** Two fit a line of a wrapping `Row`. */
export function FigureTile({ label, value, icon, tone, onPress }: FigureTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View>
        <Text variant="title">{value}</Text>
        <Text variant="small" color="secondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', minWidth: textRoom(120), alignSelf: 'stretch' },
});
