import { MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken, encodeSelection } from './support/simulatedSelections';

const START_MS = Date.parse('2027-01-10T20:00:00-05:00');
const booksToken = createToken('Books');
const categoryToken = encodeSelection({ categories: ['Information'] });
let iphone;

const readToday = () => iphone.screenTime.usage(booksToken, '2027-01-10');

async function startUnlock(minutes, token) {
  await iphone.screenTime.scheduleEnd(iphone.clock.getNowMs() + minutes * MINUTE_MS, token);
  await iphone.screenTime.unshield();
}

beforeEach(() => {
  iphone = createSimulatedIphone(START_MS);
  return iphone.screenTime.trackUsage([{ sourceId: 'reading', token: booksToken }]);
});

test('counts use while only single apps are unlocked', async () => {
  await startUnlock(30, createToken('Clips'));
  iphone.runApp('Books', 30);
  expect(await readToday()).toBe(30);
});

test('counts no use while a category is unlocked', async () => {
  await startUnlock(30, categoryToken);
  iphone.runApp('Books', 30);
  expect(await readToday()).toBe(0);
});

test('hands over no such use on the next date', async () => {
  await startUnlock(30, categoryToken);
  iphone.runApp('Books', 30);
  iphone.advanceMinutes(5 * 60);
  const readings = await iphone.screenTime.listStoredReadings();
  expect(readings).toMatchObject([{ date: '2027-01-10', minutes: 0 }]);
});

test('keeps the unread use from before a category was unlocked', async () => {
  iphone.runApp('Books', 10);
  await startUnlock(30, categoryToken);
  iphone.runApp('Books', 30);
  expect(await readToday()).toBe(10);
});

test('counts use again after the system has ended the unlock', async () => {
  await startUnlock(30, categoryToken);
  iphone.runApp('Books', 40);
  expect(await readToday()).toBe(10);
});

test('counts use again after the unlock is cancelled', async () => {
  await startUnlock(30, categoryToken);
  iphone.runApp('Books', 10);
  await iphone.screenTime.shield(categoryToken);
  iphone.runApp('Books', 15);
  expect(await readToday()).toBe(15);
});
