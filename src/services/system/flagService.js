import { SECOND_MS } from '../../domain/dates';
import { resolveOrLog } from './loggedCalls';

export const FLAG_READ_TIMEOUT_MS = SECOND_MS;

/** Resolves to the flag's value, or to `null` if it is unset or the flag store does not reply. */
export function readFlag(context, name) {
  const options = { scope: 'flagStore', timeoutMs: FLAG_READ_TIMEOUT_MS };
  return resolveOrLog(context, context.flagStore.getItem(name), options);
}
