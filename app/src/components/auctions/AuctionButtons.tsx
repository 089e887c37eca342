import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useGate } from '../../hooks/gate';
import { useT } from '../../i18n';
import { Button } from '../ui';

export function AuctionsButton() {
  const t = useT();
  const gate = useGate();
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      icon="gavel"
      label={t('auctions.title')}
      onPress={() => gate(() => navigation.navigate('Lots'))}
    />
  );
}

export function GoToLotButton({ lotId, style }: { lotId: string; style?: StyleProp<ViewStyle> }) {
  const t = useT();
  const gate = useGate();
  const navigation = useNavigation();
  return (
    <Button
      large
      label={t('auctions.goTo')}
      onPress={() => gate(() => navigation.navigate('Lot', { lotId }, { pop: true }))}
      style={style}
    />
  );
}
