import { useNavigation } from '@react-navigation/native';

import { toast } from '../../context/toasts';
import { useGate } from '../../hooks/gate';
import { useSaveSearch } from '../../hooks/searches';
import { useT } from '../../i18n';
import type { CarSearch } from '../../utils/carSearch';
import { Chip } from '../ui';

export function SaveSearchChip({ search }: { search: CarSearch }) {
  const t = useT();
  const gate = useGate();
  const navigation = useNavigation();
  const showAll = { label: t('searches.view'), onPress: () => navigation.navigate('Searches') };
  const save = useSaveSearch({ onSuccess: () => toast(t('searches.saved'), 'success', showAll) });
  return (
    <Chip
      icon="bell-plus-outline"
      label={t('searches.save')}
      onPress={() => gate(() => save.run(search))}
    />
  );
}
