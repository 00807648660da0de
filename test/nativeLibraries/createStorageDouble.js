/** Models the native module of @react-native-async-storage/async-storage. */
export function createStorageDouble() {
  /** Keyed by "<database name>/<key>". */
  const values = new Map();

  return {
    values,
    nativeModule: {
      async getValues(databaseName, keys) {
        return keys.map((key) => ({
          key,
          value: values.get(`${databaseName}/${key}`) ?? null,
        }));
      },
      async setValues(databaseName, entries) {
        entries.forEach(({ key, value }) =>
          values.set(`${databaseName}/${key}`, value),
        );
      },
      async removeValues(databaseName, keys) {
        keys.forEach((key) => values.delete(`${databaseName}/${key}`));
      },
    },
  };
}
