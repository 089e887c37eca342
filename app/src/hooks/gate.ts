import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { currentUserId } from '../services/session';
import { createStore } from '../utils/store';

// Not a plain variable: React Compiler takes those for constants, and moves their reads.
const waitingAction = createStore<(() => void) | null>(null);

/** Runs an action at once for a user. A guest goes through Sign-in first, and may back out. */
export function useGate(): (action: () => void) => void {
  const navigation = useNavigation();
  return action => {
    if (currentUserId()) {
      action();
      return;
    }
    waitingAction.set(action);
    navigation.navigate('SignIn');
  };
}

/** For the Sign-in screen: as it closes, the waiting action runs, or is dropped for a guest. */
export function useWaitingActionOnClose(): void {
  useEffect(
    () => () => {
      const action = waitingAction.get();
      waitingAction.set(null);
      if (currentUserId()) action?.();
    },
    [],
  );
}
