import pLimit from 'p-limit';

const STORAGE_KEY = 'diagnosticsLog';
const MAX_ENTRY_COUNT = 100;
const MAX_MESSAGE_LENGTH = 400;
const MAX_CAUSE_DEPTH = 4;

// A native error can quote a health value, an app's name or its package name.
const REDACTIONS = [
  [/\{.*\}|\[.*\]|"[^"]*"|“[^”]*”|‘[^’]*’|\B'[^']*'\B/gs, '…'],
  [/\b(?:[a-z]\w*\.)+(?=[A-Z]\w*(?:Exception|Error)\b)/g, ''],
  [/\b[a-z][a-z\d_]*(?:\.[A-Za-z]\w*){2,}\b|\b(?:com|org|net|io|app)\.\w+/g, '…'],
  [/(?<!code[=: ]+-?\d*)\b\d(?:[\d.,]*\d)?/gi, '#'],
];

/**
 * Implements `logger` as a bounded buffer in `storage`, which has AsyncStorage's interface. It does
 * not use the database, so it also records a failure to open that.
 */
export function createLogger({ storage, clock }) {
  const enqueue = pLimit(1);

  async function readEntries() {
    return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];
  }

  /** A repeated entry replaces its predecessor, so that it cannot evict every other one. */
  async function appendEntry({ at, scope, message }) {
    const entries = await readEntries();
    const previous = entries.find((entry) => entry.scope === scope && entry.message === message);
    const entry = { at, scope, message, count: (previous?.count ?? 0) + 1 };
    const newEntries = [entry, ...entries.filter((other) => other !== previous)];
    await storage.setItem(STORAGE_KEY, JSON.stringify(newEntries.slice(0, MAX_ENTRY_COUNT)));
  }

  return {
    logError(scope, error) {
      // A closed database means that the data was deleted, which must leave the log empty.
      if (error?.code === 'DATABASE_CLOSED') return;
      const entry = { at: clock.getNowMs(), scope, message: serializeError(error) };
      // The log is the last resort, so its own storage failure has no destination.
      enqueue(() => appendEntry(entry)).catch(() => {});
    },
    listEntries: () => enqueue(readEntries),
    clearEntries: () => enqueue(() => storage.removeItem(STORAGE_KEY)),
  };
}

function serializeError(error) {
  const lines = [];
  for (let cause = error; cause && lines.length < MAX_CAUSE_DEPTH; cause = cause.cause) {
    const message = redactMessage(String(cause.message ?? cause)).slice(0, MAX_MESSAGE_LENGTH);
    lines.push(`${cause.code ?? cause.name ?? 'Error'}: ${message}`);
  }
  return lines.join('\n');
}

function redactMessage(message) {
  return REDACTIONS.reduce((text, [pattern, mask]) => text.replace(pattern, mask), message);
}
