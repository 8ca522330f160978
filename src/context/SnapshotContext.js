import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { loadSnapshot } from '../services/snapshotService';
import { coalesceCalls } from '../utils/async';
import { useServiceContext } from './ServiceContext';

const SnapshotContext = createContext(null);
const ReloadContext = createContext(null);

/** Returns the result of `loadSnapshot`, which follows every write. */
export function useSnapshot() {
  return useContext(SnapshotContext);
}

export function useReloadSnapshot() {
  return useContext(ReloadContext);
}

/** Renders `children` once there is a snapshot. A failure to read goes to the error boundary. */
export function SnapshotProvider({ children }) {
  const context = useServiceContext();
  const [{ snapshot, error }, setResult] = useState({ snapshot: null, error: null });

  const reloadSnapshot = useMemo(
    () =>
      coalesceCalls(async () => {
        try {
          setResult({ snapshot: await loadSnapshot(context), error: null });
        } catch (loadError) {
          if (loadError.code !== 'DATABASE_CLOSED') setResult({ snapshot: null, error: loadError });
        }
      }),
    [context],
  );

  useEffect(() => {
    reloadSnapshot();
    return context.status.subscribe(reloadSnapshot);
  }, [context, reloadSnapshot]);

  if (error) throw error;
  if (!snapshot) return null;
  return (
    <ReloadContext value={reloadSnapshot}>
      <SnapshotContext value={snapshot}>{children}</SnapshotContext>
    </ReloadContext>
  );
}
