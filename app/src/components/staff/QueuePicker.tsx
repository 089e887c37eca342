import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { ChipGroup } from '../ui';

/** The chips above a desk's list, which stay in place while it scrolls. */
export function QueuePicker<Status>(props: Parameters<typeof ChipGroup<Status>>[0]) {
  return (
    <View style={styles.picker}>
      <ChipGroup scroll {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
