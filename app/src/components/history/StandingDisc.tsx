import { View } from 'react-native';

import { radius, themed, tones } from '../../theme';
import { Icon, IconDisc, type IconName } from '../ui';
import { type Standing, STANDING_LOOKS } from './looks';

/** A topic's icon, with a tick, a warning or a question mark on its corner. */
export function StandingDisc({ icon, standing }: { icon: IconName; standing: Standing }) {
  const styles = useStyles();
  const look = STANDING_LOOKS[standing];
  return (
    <View>
      <IconDisc name={icon} tone={look.tone} />
      {standing !== 'plain' && (
        <View style={styles.corner}>
          <Icon name={look.icon} size={16} color={tones[look.tone].ink} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  corner: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
