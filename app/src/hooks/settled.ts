import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** A value that follows its source once the user pauses, so that typing makes one request. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
