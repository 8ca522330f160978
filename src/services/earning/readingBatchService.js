import { coalesceCalls } from '../../utils/async';
import { commitWithEarnings } from './earningService';
import { storeReadings, storeUnchangedReadings } from './readingTransactions';

/**
 * Collects the readings of one refresh. `add` commits a new value at once, together with any that
 * arrive during the previous commit. `finish` stores the time of the others in one commit, and
 * resolves to the Credits earned.
 */
export function createReadingBatch(context, { isAway }) {
  const changedReadings = [];
  const unchangedReadings = [];
  let credits = 0;

  const commitChangedReadings = coalesceCalls(async () => {
    const readings = changedReadings.splice(0);
    let pastCredits = 0;
    const storeChange = async (connection, today) => {
      pastCredits = await storeReadings(connection, context, { readings, today });
    };
    const todayCredits = await commitWithEarnings(context, storeChange, { isAway });
    credits += pastCredits + todayCredits;
    publishBreakdowns(context, readings);
  });

  return {
    async add(reading) {
      if (isUnchanged(reading)) {
        unchangedReadings.push(reading);
        return;
      }
      changedReadings.push(reading);
      await commitChangedReadings();
    },
    async finish() {
      if (unchangedReadings.length > 0) {
        await context.database.write((connection) =>
          storeUnchangedReadings(connection, unchangedReadings),
        );
        publishBreakdowns(context, unchangedReadings);
      }
      return credits;
    },
  };
}

function isUnchanged({ source, date, value, history }) {
  const hasNewHistory = history !== null && (history.length > 0 || source.historyReadDate !== date);
  return !hasNewHistory && (value === null || value === source.value);
}

function publishBreakdowns({ status }, readings) {
  const breakdownsBySourceId = { ...status.getState().breakdownsBySourceId };
  for (const { source, date, breakdown } of readings) {
    breakdownsBySourceId[source.id] = { date, rows: breakdown };
  }
  status.update({ breakdownsBySourceId });
}
