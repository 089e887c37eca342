import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

import { createStore, type Store } from './store';

export interface Preference<Choice> extends Store<Choice> {
  choices: readonly Choice[];
  /** Settles once the stored choice is in force. */
  restored: Promise<void>;
}

// Where storage fails, a choice still holds until the app closes.
const carryOn = () => undefined;

/** A setting that is kept on the device. The first choice is the default. */
export function createPreference<const Choice extends string>(
  key: string,
  choices: readonly [Choice, ...Choice[]],
): Preference<Choice> {
  const store = createStore(choices[0]);
  return {
    ...store,
    choices,
    restored: AsyncStorage.getItem(key).then(stored => {
      const known = choices.find(choice => choice === stored);
      if (known) store.set(known);
    }, carryOn),
    set(choice) {
      store.set(choice);
      AsyncStorage.setItem(key, choice).catch(carryOn);
    },
  };
}

export function usePreference<Choice>(preference: Preference<Choice>): Choice {
  return useSyncExternalStore(preference.subscribe, preference.get);
}
