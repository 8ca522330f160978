import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 250;

/** Calls the memoized `readValue` four times a second, and renders only when its result changes. */
export function usePolledValue(readValue) {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue]);
  return value;
}
