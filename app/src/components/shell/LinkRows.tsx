import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';

import { useT } from '../../i18n';
import { type IconName, ListRow, RowGroup } from '../ui';

type Routes = ReactNavigation.RootParamList;

export interface ScreenLink {
  /** A screen that opens without parameters. */
  screen: { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];
  icon: IconName;
  title: ParseKeys;
}

export function LinkRows({ links }: { links: readonly ScreenLink[] }) {
  const t = useT();
  const navigation = useNavigation();
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.map(({ screen, icon, title }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(title)}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
        />
      ))}
    </RowGroup>
  );
}
