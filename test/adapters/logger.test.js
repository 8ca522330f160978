import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createLogger } from '../../src/adapters/logger';
import { AppError } from '../../src/domain/errors';

const clock = { getNowMs: () => 1000 };
let storage;
let logger;

beforeEach(() => {
  storage = createFakeStorage();
  logger = createLogger({ storage, clock });
});

async function logMessage(message) {
  logger.logError('test', new Error(message));
  return (await logger.listEntries())[0].message;
}

test('keeps the code and the cause of an error', async () => {
  logger.logError(
    'shield',
    new AppError('SHIELD_FAILED', 'shield failed', { cause: new Error('Not bound') }),
  );
  expect(await logger.listEntries()).toEqual([
    {
      at: 1000,
      scope: 'shield',
      message: 'SHIELD_FAILED: shield failed\nError: Not bound',
      count: 1,
    },
  ]);
});

test.each([
  ['8,123.5 steps are invalid', 'Error: # steps are invalid'],
  ['value=8123kcal', 'Error: value=#kcal'],
  ['Unknown package com.example.clips', 'Error: Unknown package …'],
  ['Unknown package com.whatsapp', 'Error: Unknown package …'],
  ['No icon for "Clips"', 'Error: No icon for …'],
  ['Bad token {"packageNames":["a"]}', 'Error: Bad token …'],
])('redacts "%s"', async (message, expected) => {
  expect(await logMessage(message)).toBe(expected);
});

test.each([
  ['java.lang.SecurityException: denied', 'Error: SecurityException: denied'],
  ['HKErrorDomain Code=6', 'Error: HKErrorDomain Code=6'],
])('keeps the diagnosis in "%s"', async (message, expected) => {
  expect(await logMessage(message)).toBe(expected);
});

test('counts a repeated error in one entry', async () => {
  await logMessage('Same');
  await logMessage('Same');
  expect(await logger.listEntries()).toMatchObject([{ count: 2 }]);
});

test('keeps the newest 100 entries', async () => {
  for (let index = 0; index < 120; index += 1)
    logger.logError(`scope${index}`, new Error('Failed'));
  const scopes = (await logger.listEntries()).map(({ scope }) => scope);
  expect([scopes.length, scopes[0]]).toEqual([100, 'scope119']);
});

test('keeps its entries across a restart', async () => {
  await logMessage('Stored');
  expect(await createLogger({ storage, clock }).listEntries()).toHaveLength(1);
});

test('logs again after its storage has failed', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  logger.logError('test', new Error('Lost'));
  expect(await logMessage('Kept')).toBe('Error: Kept');
});

test('replaces a stored log that is damaged', async () => {
  await storage.setItem('diagnosticsLog', '[{"at":');
  logger = createLogger({ storage, clock });
  await logMessage('Kept');
  const entries = await createLogger({ storage, clock }).listEntries();
  expect(entries.map(({ scope }) => scope).sort()).toEqual(['logger', 'test']);
});

test('does not restore entries that were cleared while they loaded', async () => {
  await logMessage('Stored');
  logger = createLogger({ storage, clock });
  await logger.clearEntries();
  expect(await logger.listEntries()).toEqual([]);
});
