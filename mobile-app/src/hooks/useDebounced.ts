import { useEffect, useState } from 'react';

/** The value once it has stopped changing, so that typing does not make a call for each letter. */
export function useDebounced<Value extends string | number | null>(value: Value, delayMs = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
