import pTimeout from 'p-timeout';

import { coalesceCalls } from '../utils/async';

const STORAGE_KEY = 'diagnosticsLog';
const MAX_ENTRY_COUNT = 100;
const MAX_MESSAGE_LENGTH = 400;
const MAX_CAUSE_DEPTH = 4;
const LOAD_WAIT_MS = 100;

// A native error can quote a health value, an app's name or its package name.
const REDACTIONS = [
  [/\{.*\}|\[.*\]|"[^"]*"|“[^”]*”|‘[^’]*’|\B'[^']*'\B/gs, '…'],
  [/\b(?:[a-z]\w*\.)+(?=[A-Z]\w*(?:Exception|Error)\b)/g, ''],
  [/\b[a-z][a-z\d_]*(?:\.[A-Za-z]\w*){2,}\b|\b(?:com|org|net|io|app)\.\w+/g, '…'],
  [/(?<!code[=: ]+-?\d*)\b\d(?:[\d.,]*\d)?/gi, '#'],
];

/**
 * Implements `logger` as a bounded buffer in memory, with a copy in `storage`, which has
 * AsyncStorage's interface. It therefore works with the database or `storage` failing.
 */
export function createLogger({ storage, clock }) {
  let entries = [];
  let wasCleared = false;

  async function loadEntries() {
    const storedEntries = JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];
    if (!wasCleared) entries = mergeEntries([...entries, ...storedEntries]);
  }

  function addEntry(scope, error) {
    // A closed database means that the data was deleted, which must leave the log empty.
    if (error?.code === 'DATABASE_CLOSED') return;
    const entry = { at: clock.getNowMs(), scope, message: serializeError(error), count: 1 };
    entries = mergeEntries([entry, ...entries]);
  }

  const addStorageError = (error) => addEntry('logger', error);
  const loadPromise = loadEntries().catch(addStorageError);
  const saveEntries = coalesceCalls(async () => {
    await loadPromise;
    if (entries.length > 0) await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  });

  return {
    logError(scope, error) {
      const suppressedErrors = listCauses(error).flatMap((cause) => cause.suppressedErrors ?? []);
      for (const loggedError of [...suppressedErrors, error]) addEntry(scope, loggedError);
      saveEntries().catch(addStorageError);
    },
    async listEntries() {
      await pTimeout(loadPromise, { milliseconds: LOAD_WAIT_MS, message: false });
      return entries;
    },
    clearEntries() {
      entries = [];
      wasCleared = true;
      return storage.removeItem(STORAGE_KEY);
    },
  };
}

/** Counts repeated `entries` (newest first) in the newest, so that they cannot evict the others. */
function mergeEntries(entries) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = `${entry.scope}:${entry.message}`;
    const newerEntry = entriesByKey.get(key);
    const count = entry.count + (newerEntry?.count ?? 0);
    entriesByKey.set(key, { ...(newerEntry ?? entry), count });
  }
  return [...entriesByKey.values()].slice(0, MAX_ENTRY_COUNT);
}

/** Returns `error`, followed by its causes. */
function listCauses(error) {
  const causes = [];
  for (let cause = error; cause && causes.length < MAX_CAUSE_DEPTH; cause = cause.cause) {
    causes.push(cause);
  }
  return causes;
}

function serializeError(error) {
  const lines = listCauses(error).map((cause) => {
    const message = redactMessage(String(cause.message ?? cause)).slice(0, MAX_MESSAGE_LENGTH);
    return `${cause.code ?? cause.name ?? 'Error'}: ${message}`;
  });
  return lines.join('\n');
}

function redactMessage(message) {
  return REDACTIONS.reduce((text, [pattern, mask]) => text.replace(pattern, mask), message);
}
