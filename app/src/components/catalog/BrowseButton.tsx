import { useNavigation } from '@react-navigation/native';

import { useT } from '../../i18n';
import { Button } from '../ui';

export function BrowseButton() {
  const navigation = useNavigation();
  const browse = () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true });
  return <Button large label={useT()('catalog.browse')} onPress={browse} />;
}
