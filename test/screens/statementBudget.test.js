import { SCENARIOS } from '../../dev/scenarios/scenarios';
import { advanceClock, cycleAppState } from '../support/ui/systemEvents';
import { pressControl } from '../support/ui/gestures';
import { createSeededDevice, renderApp } from '../support/ui/renderApp';

const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];
const STATEMENT_BUDGET = 35;

let device;
let statements;

beforeEach(async () => {
  device = await createSeededDevice();
  await SCENARIOS['one-month'](device);
  statements = recordStatements(device.adapters.databaseFile);
  await renderApp(device);
  for (const tabName of ['Earn', 'Rules', 'Stats', 'Home']) await pressControl(tabName);
});

function recordStatements(databaseFile) {
  const recordedStatements = [];
  const { open } = databaseFile;
  databaseFile.open = async () => {
    const connection = await open();
    for (const methodName of STATEMENT_METHODS) {
      const runStatement = connection[methodName];
      connection[methodName] = (sql, parameters) => {
        recordedStatements.push(sql);
        return runStatement(sql, parameters);
      };
    }
    return connection;
  };
  return recordedStatements;
}

test('a return with nothing new stays within the statement budget', async () => {
  await advanceClock(device, 5 * 60_000);
  statements.length = 0;
  await cycleAppState();
  expect(statements.slice(STATEMENT_BUDGET)).toEqual([]);
});

test('a purchase stays within the statement budget', async () => {
  await pressControl('Unlock');
  statements.length = 0;
  await pressControl('Confirm');
  expect(statements.slice(STATEMENT_BUDGET)).toEqual([]);
});
