import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseJson } from '../utils/json';
import type { Store } from '../utils/store';
import { currentUserId, onUserChange } from './session';

interface Keeping<Value> {
  key: string;
  /** What it leaves out is not stored. */
  schema: z.ZodType<Value>;
  empty: Value;
}

/** Restores a store and keeps its copy on the device, unencrypted, until its user signs out. */
export async function keepForUser<Value>(
  store: Store<Value>,
  { key, schema, empty }: Keeping<NoInfer<Value>>,
): Promise<() => void> {
  const stamped = z.object({ userId: z.string(), value: schema });

  function save() {
    const copy = stamped.safeParse({ userId: currentUserId(), value: store.get() }).data;
    const saving =
      copy && store.get() !== empty
        ? AsyncStorage.setItem(key, JSON.stringify(copy))
        : AsyncStorage.removeItem(key);
    // Where storage fails, the value still lasts until the app closes.
    saving.catch(() => undefined);
  }

  const json = await AsyncStorage.getItem(key).catch(() => null);
  const kept = stamped.safeParse(parseJson(json ?? '')).data;
  const stops = [store.subscribe(save), onUserChange(() => store.set(empty))];
  store.set(kept && kept.userId === currentUserId() ? kept.value : empty);
  return () => stops.forEach(stop => stop());
}
