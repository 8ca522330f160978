import { readFileSync } from 'node:fs';
import path from 'node:path';

export const KOTLIN_DIRECTORY = path.resolve(
  'modules/fairtime-android/android/src/main/java/app/fairtime/blocking',
);

const FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\) \{(?:\s*(\w+: [^{}]+?) ->)?/g;

const VALIDATORS_BY_KOTLIN_TYPE = {
  Boolean: (value) => typeof value === 'boolean',
  Double: Number.isFinite,
  Long: Number.isInteger,
  String: (value) => typeof value === 'string',
  'List<String>': (value) => Array.isArray(value) && value.every(VALIDATORS_BY_KOTLIN_TYPE.String),
  'Map<String, String>': (value) =>
    typeof value === 'object' && Object.values(value).every(VALIDATORS_BY_KOTLIN_TYPE.String),
};

export function readKotlinSource(relativePath) {
  return readFileSync(path.join(KOTLIN_DIRECTORY, relativePath), 'utf8');
}

/** Returns `[{ name, isAsync, parameterTypes }]` from the Kotlin module's definition. */
export function listDeclaredFunctions() {
  const matches = readKotlinSource('FairtimeAndroidModule.kt').matchAll(FUNCTION_PATTERN);
  return [...matches].map(([, asyncPrefix, name, parameters = '']) => ({
    name,
    isAsync: Boolean(asyncPrefix),
    parameterTypes: parameters.split(/(?:^|,\s*)\w+: /).slice(1),
  }));
}

/**
 * Returns a module that has only the functions declared in Kotlin, and throws for
 * arguments that do not match the declared types.
 */
export function restrictToDeclaredFunctions(implementations) {
  const entries = listDeclaredFunctions().map(({ name, isAsync, parameterTypes }) => {
    function callImplementation(...args) {
      const isValid =
        args.length === parameterTypes.length &&
        parameterTypes.every((type, index) => VALIDATORS_BY_KOTLIN_TYPE[type](args[index]));
      if (!isValid) {
        throw new TypeError(`${name}(${parameterTypes}) received ${JSON.stringify(args)}`);
      }
      return implementations[name](...args) ?? null;
    }
    return [name, isAsync ? async (...args) => callImplementation(...args) : callImplementation];
  });
  return Object.fromEntries(entries);
}
