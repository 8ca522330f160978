import { useState } from 'react';

import { loadActivityPage } from '../services/historyService';
import { useSnapshot } from './SnapshotContext';
import { useAction } from './useAction';
import { useQuery } from './useQuery';

const loadFirstPage = (context) => loadActivityPage(context, null);

/** Loads the ledger page by page, and starts again from the first page when the ledger changes. */
export function useActivityPages() {
  const { ledgerRevision } = useSnapshot();
  const firstPageQuery = useQuery(loadFirstPage, ledgerRevision);
  const firstPage = firstPageQuery.data;
  const [loadedPages, setLoadedPages] = useState([]);
  const nextPageAction = useAction({ isErrorInline: true });
  const pages = loadedPages[0] === firstPage ? loadedPages : [firstPage];
  const lastPage = pages[pages.length - 1];

  function loadNextPage() {
    if (!lastPage?.hasNextPage) return;
    const cursor = lastPage.entries[lastPage.entries.length - 1];
    nextPageAction.perform(
      (context) => loadActivityPage(context, cursor),
      (page) => setLoadedPages([...pages, page]),
    );
  }

  const entries = lastPage ? pages.flatMap((page) => page.entries) : [];
  const nextPageError = lastPage?.hasNextPage ? nextPageAction.error : null;
  return {
    entries,
    lastPage,
    error: firstPageQuery.error ?? nextPageError,
    retry: nextPageError ? loadNextPage : firstPageQuery.retry,
    loadNextPage,
  };
}
