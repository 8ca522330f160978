import { saveDismissal } from '../../models/noticeDismissalModel';
import { getToday } from './clock';

/** Records today's date under `noticeId` in the snapshot's `dismissalDates`. */
export function dismissNotice({ database, clock }, noticeId) {
  return database.write((connection) =>
    saveDismissal(connection, { id: noticeId, date: getToday(clock) }),
  );
}
