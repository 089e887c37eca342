import { useEffect } from 'react';

import { SignInForm } from '../../components/auth/SignInForm';
import { useUser } from '../../context/session';
import { useWaitingActionOnClose } from '../../hooks/gate';
import type { ScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const isSignedIn = useUser() !== null;
  useWaitingActionOnClose();
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return <SignInForm />;
}
