import { View } from 'react-native';

import { useT } from '../../i18n';
import { radius, themed } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** `step` counts from 1. */
export function StepProgress({ step, total }: { step: number; total: number }) {
  const label = useT()('common.step', { step, total });
  const styles = useStyles();
  return (
    <Stack
      accessible
      gap="sm"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={step}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { flex: step }]} />
        <View style={{ flex: total - step }} />
      </View>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  track: {
    flexDirection: 'row',
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  done: { borderRadius: radius.pill, backgroundColor: colors.accent },
}));
