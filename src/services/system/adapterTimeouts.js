import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../domain/dates';
import { AppError } from '../../domain/errors';

const SHORT_TIMEOUT_MS = 5 * SECOND_MS;
export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const FILE_TIMEOUT_MS = 30 * SECOND_MS;
const WAITS_FOR_USER = Infinity;

// `clock` is synchronous, and storeService.js applies the timeouts of `billing`.
const EXEMPT_ADAPTER_NAMES = ['clock', 'billing'];

// A key names an adapter or one of its methods. Every other call has `DEFAULT_TIMEOUT_MS`.
const TIMEOUTS_MS = {
  backgroundTask: SHORT_TIMEOUT_MS,
  databaseFile: FILE_TIMEOUT_MS,
  flagStore: SHORT_TIMEOUT_MS,
  'healthSource.requestAccess': WAITS_FOR_USER,
  'healthSource.requestBackgroundAccess': WAITS_FOR_USER,
  logger: SHORT_TIMEOUT_MS,
  notifier: SHORT_TIMEOUT_MS,
  'notifier.requestPermission': WAITS_FOR_USER,
  'screenTime.consumeInterruption': SHORT_TIMEOUT_MS,
  'screenTime.getAccessStatus': SHORT_TIMEOUT_MS,
  'screenTime.getEnforcementStatus': SHORT_TIMEOUT_MS,
  'screenTime.isSelectionValid': SHORT_TIMEOUT_MS,
  'screenTime.pickApps': WAITS_FOR_USER,
  'screenTime.requestAccess': WAITS_FOR_USER,
  'screenTime.scheduleEnd': SHORT_TIMEOUT_MS,
  'screenTime.shield': SHORT_TIMEOUT_MS,
  'screenTime.unshield': SHORT_TIMEOUT_MS,
};

/**
 * Returns `adapters` with a timeout on every method that returns a promise. A call that exceeds it
 * rejects with `TIMEOUT`. If it succeeds afterwards, `onLateReply({ name, args })` runs, where
 * `name` is like `screenTime.shield`; a late failure is logged. Every other property access reaches
 * the original adapter.
 */
export function applyAdapterTimeouts(adapters, onLateReply) {
  const onLateFailure = (error) => adapters.logger.logError('lateReply', error);
  const entries = Object.entries(adapters).map(([adapterName, adapter]) => [
    adapterName,
    EXEMPT_ADAPTER_NAMES.includes(adapterName)
      ? adapter
      : wrapAdapter(adapter, adapterName, { onLateReply, onLateFailure }),
  ]);
  return Object.fromEntries(entries);
}

function wrapAdapter(adapter, adapterName, handlers) {
  return new Proxy(adapter, {
    get(target, key) {
      const member = target[key];
      if (typeof member !== 'function') return member;
      const name = `${adapterName}.${String(key)}`;
      const timeoutMs = TIMEOUTS_MS[name] ?? TIMEOUTS_MS[adapterName] ?? DEFAULT_TIMEOUT_MS;
      return new Proxy(member, {
        apply: (method, thisArgument, args) =>
          applyTimeout(method.apply(target, args), { name, args, timeoutMs, ...handlers }),
      });
    },
  });
}

function applyTimeout(result, { name, args, timeoutMs, onLateReply, onLateFailure }) {
  if (typeof result?.then !== 'function') return result;
  return pTimeout(result, {
    milliseconds: timeoutMs,
    fallback() {
      result.then(() => onLateReply({ name, args }), onLateFailure);
      throw new AppError('TIMEOUT', `${name} did not reply within timeoutMs=${timeoutMs}`);
    },
  });
}
