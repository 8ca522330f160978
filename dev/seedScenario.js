import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { backupDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { databaseFile } from '../src/adapters/databaseFile';
import { createSqlJsDatabaseFile } from '../test/support/sqlJsDatabaseFile';
import { SCENARIOS } from './scenarios/scenarios';

/**
 * Replaces the stored data with a scenario. The services run on an in-memory database that is then
 * copied, because weeks of use take minutes through expo-sqlite's browser worker.
 */
export async function seedScenario(name, { state, adapters }) {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`Unknown scenario "${name}". Use one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  await AsyncStorage.clear();
  // sql.js keeps the first module it loads, so createSqlJsDatabaseFile reuses this one.
  await initSqlJs({ locateFile: () => Asset.fromModule(sqlWasmAsset).uri });
  const memoryFile = await createSqlJsDatabaseFile();
  await SCENARIOS[name]({ state, adapters: { ...adapters, databaseFile: memoryFile } });

  await databaseFile.remove();
  const bytes = memoryFile.exportBytes();
  if (bytes.length === 0) return;
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await databaseFile.open();
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  await destDatabase.closeAsync();
}
