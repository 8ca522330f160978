import { useState } from 'react';

import { loadActivityPage } from '../services/historyService';
import { useSnapshot } from './SnapshotContext';
import { useAction } from './useAction';
import { useQuery } from './useQuery';

const loadFirstPage = (context) => loadActivityPage(context, null);

/** Loads the ledger page by page, and starts again from the first page when the ledger changes. */
export function useActivityPages() {
  const { ledgerRevision } = useSnapshot();
  const { data: firstPage, error, retry } = useQuery(loadFirstPage, ledgerRevision);
  const [loadedPages, setLoadedPages] = useState([]);
  const { perform } = useAction();
  const pages = loadedPages[0] === firstPage ? loadedPages : [firstPage];
  const lastPage = pages[pages.length - 1];

  function loadNextPage() {
    if (!lastPage?.hasNextPage) return;
    const cursor = lastPage.entries[lastPage.entries.length - 1];
    perform(
      (context) => loadActivityPage(context, cursor),
      (page) => setLoadedPages([...pages, page]),
    );
  }

  const entries = lastPage ? pages.flatMap((page) => page.entries) : [];
  return { entries, lastPage, error, retry, loadNextPage };
}
