import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { currentUserId } from '../services/session';

let waitingAction: (() => void) | undefined;

/** Runs an action at once for a user. A guest goes through Sign-in first, and may back out. */
export function useGate(): (action: () => void) => void {
  const navigation = useNavigation();
  return action => {
    if (currentUserId()) {
      action();
      return;
    }
    setWaitingAction(action);
    navigation.navigate('SignIn');
  };
}

function setWaitingAction(action: typeof waitingAction): void {
  waitingAction = action;
}

/** For the Sign-in screen: as it closes, the waiting action runs, or is dropped for a guest. */
export function useWaitingActionOnClose(): void {
  useEffect(
    () => () => {
      const action = waitingAction;
      setWaitingAction(undefined);
      if (currentUserId()) action?.();
    },
    [],
  );
}
