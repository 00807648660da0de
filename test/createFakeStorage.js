/**
 * In-memory storage. `getBehavior(method, key)` decides each call: `{ fails: true }` rejects it,
 * and `{ delayMs }` makes it take effect and settle late.
 */
export function createFakeStorage(initialValues = {}) {
  const storage = {
    values: { ...initialValues },
    /** The calls that took effect, in that order. `callIndex` is the order in which they were made. */
    completedCalls: [],
    callCount: 0,
    getBehavior: () => ({}),
    failOn(method, key) {
      storage.getBehavior = (calledMethod, calledKey) => ({
        fails: calledMethod === method && calledKey === key,
      });
    },
    recover() {
      storage.getBehavior = () => ({});
    },
    readJson: (key) => JSON.parse(storage.values[key] ?? "null"),
    getItem: (key) => run("getItem", key, () => storage.values[key] ?? null),
    setItem: (key, value) =>
      run("setItem", key, () => {
        storage.values[key] = value;
      }),
    removeItem: (key) =>
      run("removeItem", key, () => {
        delete storage.values[key];
      }),
  };

  async function run(method, key, apply) {
    const callIndex = storage.callCount++;
    const { fails = false, delayMs = 0 } = storage.getBehavior(method, key);
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (fails) {
      throw new Error(`${method} failed for the key "${key}"`);
    }
    storage.completedCalls.push({ method, key, callIndex });
    return apply();
  }

  return storage;
}
