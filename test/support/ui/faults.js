/**
 * Returns a seed after which SQL that matches `fault.pattern` fails, as on a full or damaged disk.
 * A `null` pattern lets every statement through.
 */
export function injectSqlFault(fault) {
  return ({ databaseFile }) => {
    const { open } = databaseFile;
    databaseFile.open = async () => {
      const connection = await open();
      for (const method of ['runAsync', 'getAllAsync', 'getFirstAsync']) {
        const runStatement = connection[method];
        connection[method] = async (sql, parameters) => {
          if (fault.pattern?.test(sql)) throw new Error(`Injected failure for ${fault.pattern}`);
          return runStatement(sql, parameters);
        };
      }
      return connection;
    };
  };
}

/** Makes the next call of `adapter[method]` reject. */
export function failNextCall(adapter, method) {
  jest.spyOn(adapter, method).mockRejectedValueOnce(new Error(`Injected failure for ${method}`));
}
