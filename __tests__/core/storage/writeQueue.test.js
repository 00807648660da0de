import { createWriteQueue } from "../../../src/core/storage/writeQueue";
import { createFakeStorage } from "../../../test/createFakeStorage";

let storage;
let queue;
let results;

function enqueue(key, content) {
  queue.enqueue(key, {
    content,
    onSettled: (isWritten) => results.push(isWritten),
  });
}

beforeEach(() => {
  storage = createFakeStorage();
  queue = createWriteQueue(storage);
  results = [];
});

afterEach(() => jest.runAllTimersAsync());

test("a write starts in the same task", () => {
  enqueue("snapshot", { value: 1 });

  expect(storage.readJson("snapshot")).toEqual({ schemaVersion: 1, value: 1 });
});

test("a slow write cannot restore a deleted key", async () => {
  storage.getBehavior = (method) => ({
    delayMs: method === "setItem" ? 500 : 0,
  });

  enqueue("snapshot", { value: 1 });
  enqueue("snapshot", null);
  await jest.runAllTimersAsync();

  expect(storage.values).toEqual({});
});

test("only the newest of the waiting values is written", async () => {
  [1, 2, 3].forEach((value) => enqueue("snapshot", { value }));
  await jest.runAllTimersAsync();

  expect(storage.completedCalls).toHaveLength(2);
  expect(storage.readJson("snapshot").value).toBe(3);
});

test("a replaced operation reports no result", async () => {
  storage.failOn("setItem", "presets");
  enqueue("presets", { value: 1 });
  storage.recover();

  enqueue("presets", { value: 2 });
  await jest.runAllTimersAsync();

  expect(results).toEqual([true]);
});

test("a slow key does not delay another", () => {
  storage.getBehavior = (_method, key) => ({
    delayMs: key === "presets" ? 500 : 0,
  });

  enqueue("presets", { value: 1 });
  enqueue("snapshot", { value: 2 });

  expect(Object.keys(storage.values)).toEqual(["snapshot"]);
});

test("a failed write is retried by a write to another key", async () => {
  storage.failOn("setItem", "presets");
  enqueue("presets", { value: 1 });
  await jest.runAllTimersAsync();
  storage.recover();

  enqueue("settings", { value: 2 });
  await jest.runAllTimersAsync();

  expect(storage.readJson("presets").value).toBe(1);
  expect(results).toEqual([false, true, true]);
});

test("a successful write is not repeated", async () => {
  enqueue("presets", { value: 1 });
  await jest.runAllTimersAsync();

  queue.flush();

  expect(storage.callCount).toBe(1);
});
