import { useEffect, useState } from 'react';

import { useServiceContext } from './ServiceContext';

/**
 * Returns the `data` or `error` of `load(context)`. It loads again on `retry`, and when `load` or
 * `revision` changes, keeping the earlier `data` meanwhile. A `null` for `load` pauses the query.
 */
export function useQuery(load, revision) {
  const context = useServiceContext();
  const [result, setResult] = useState({ data: undefined, error: null });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load?.(context).then(
      (data) => isCurrent && setResult({ data, error: null }),
      (error) => isCurrent && setResult({ data: undefined, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, load, revision, retryCount]);

  function retry() {
    setResult({ data: undefined, error: null });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retry };
}
