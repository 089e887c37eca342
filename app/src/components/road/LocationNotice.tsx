import { Linking, Platform, StyleSheet } from 'react-native';

import type { useWhereabouts } from '../../hooks/places';
import { useT } from '../../i18n';
import { space } from '../../theme';
import { Button, Notice, Row } from '../ui';

interface LocationNoticeProps {
  whereabouts: ReturnType<typeof useWhereabouts>;
  /** What happens without a location. */
  text: string;
}

/** Says why there is no location, and how to get one. Nothing while there is no problem. */
export function LocationNotice({ whereabouts, text }: LocationNoticeProps) {
  const t = useT();
  const problem = whereabouts.data?.problem;
  if (!problem) return null;
  return (
    <Notice icon="crosshairs-off" title={t(`road.location.${problem}`)} text={text}>
      <Row wrap style={styles.buttons}>
        <Button
          label={t('road.location.retry')}
          busy={whereabouts.isFetching}
          variant="plain"
          onPress={whereabouts.refetch}
        />
        {problem === 'denied' && Platform.OS !== 'web' && (
          <Button
            label={t('road.location.settings')}
            variant="plain"
            onPress={() => Linking.openSettings()}
          />
        )}
      </Row>
    </Notice>
  );
}

// Lines the buttons' words up with the text above them.
const styles = StyleSheet.create({ buttons: { marginLeft: -space.lg } });
