import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const SETTING_TABLES = ['profile', 'blockSet', 'blockedPeriod', 'earnSource', 'earnRule'];
const TABLE_NAME = `(?:${SETTING_TABLES.join('|')})\\b`;
const WRITE_PATTERN = new RegExp(
  `(?:INTO|UPDATE|DELETE FROM) ${TABLE_NAME}|(?:insert|update)Row\\(\\s*connection,\\s*'${TABLE_NAME}`,
);
const DECLARATION_PATTERN = /^(?:export )?(?:async )?function (\w+)[^]*?^\}$/gm;

/**
 * Returns the sorted names of the functions under src/services that call `commitSettingsChange`, or
 * a model function that writes to a table of settings.
 */
export function listSettingWriters() {
  const modelWriters = listFunctions('models').filter(({ body }) => WRITE_PATTERN.test(body));
  const writerNames = ['commitSettingsChange', ...modelWriters.map(({ name }) => name)];
  const callPattern = new RegExp(`\\b(?:${writerNames.join('|')})\\b`);
  return listFunctions('services')
    .filter(({ body }) => callPattern.test(body))
    .map(({ name }) => name)
    .sort();
}

/** Returns the `name` and the `body` of each top-level function under src/`directoryName`. */
function listFunctions(directoryName) {
  const directory = path.join(SOURCE_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(DECLARATION_PATTERN)])
    .map(([declaration, name]) => ({
      name,
      body: declaration.replace(name, '').replace(/^\s*\/\/.*$/gm, ''),
    }));
}
