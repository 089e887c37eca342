import { useSignOut } from '../../hooks/account';
import { useT } from '../../i18n';
import { ConfirmButton } from '../ui';

export function SignOutButton() {
  const t = useT();
  const signOut = useSignOut();
  return (
    <ConfirmButton
      variant="danger"
      icon="logout"
      label={t('profile.signOut')}
      question={{
        destructive: true,
        title: t('profile.signOutQuestion'),
        message: t('profile.signOutHint'),
        confirmLabel: t('profile.signOutConfirm'),
      }}
      onPress={signOut.run}
    />
  );
}
