import { useNavigation } from '@react-navigation/native';

import { useT } from '../../i18n';
import { Button } from '../ui';

/** The way on when this car is out of reach. */
export function BrowseButton() {
  const navigation = useNavigation();
  const browse = () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true });
  return <Button large label={useT()('loan.list.browse')} onPress={browse} />;
}
