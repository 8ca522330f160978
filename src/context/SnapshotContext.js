import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { createSnapshotQuery } from '../services/system/snapshotService';
import { useServiceContext } from './ServiceContext';

const SnapshotContext = createContext(null);

/** Returns the result of `loadSnapshot`, which follows every change. */
export function useSnapshot() {
  return useContext(SnapshotContext);
}

/** Renders `children` once there is a snapshot. A failure to read goes to the error boundary. */
export function SnapshotProvider({ children }) {
  const { data: snapshot } = useQuery({
    ...createSnapshotQuery(useServiceContext()),
    // The database is closed by a deletion, which then replaces these screens.
    throwOnError: (error) => error.code !== 'DATABASE_CLOSED',
  });
  return snapshot ? <SnapshotContext value={snapshot}>{children}</SnapshotContext> : null;
}
