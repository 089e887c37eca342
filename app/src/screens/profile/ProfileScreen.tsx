import { displayPhone } from '@car-marketplace/contract/phone';

import { Preferences } from '../../components/profile/Preferences';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { LinkRows } from '../../components/shell/LinkRows';
import {
  Button,
  Card,
  IconDisc,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
} from '../../components/ui';
import { useUser } from '../../context/session';
import { useCityName } from '../../hooks/reference';
import { useT } from '../../i18n';
import type { TabProps } from '../../navigation/types';
import { factLine } from '../../utils/cars';
import { helpLinks, recordLinks, staffModeLink } from './links';

export function ProfileScreen({ navigation }: TabProps<'Profile'>) {
  const t = useT();
  const cityName = useCityName();
  const user = useUser();
  return (
    <Screen title={t('shell.tabs.Profile')}>
      {user ? (
        <RowGroup>
          <ListRow
            leading={<IconDisc name="account-outline" size={56} />}
            title={user.name ?? t('profile.addName')}
            subtitle={factLine(displayPhone(user.phone), user.city && cityName(user.city))}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </RowGroup>
      ) : (
        <Card>
          <Stack gap="lg">
            <Row gap="md">
              <IconDisc name="account-outline" size={56} />
              <Stack grow>
                <Text color="secondary">{t('profile.guestHint')}</Text>
              </Stack>
            </Row>
            <Button label={t('auth.title')} onPress={() => navigation.navigate('SignIn')} />
          </Stack>
        </Card>
      )}
      {user?.role === 'staff' && <LinkRows links={[staffModeLink]} />}
      {user && <LinkRows links={recordLinks} />}
      <LinkRows links={helpLinks} />
      <Preferences />
      {user && <SignOutButton />}
    </Screen>
  );
}
